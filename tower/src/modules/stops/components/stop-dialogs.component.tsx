import { isLocated } from '@haulnote/contract/core/place.util';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { planOfStop } from '@haulnote/contract/planning/stop.rule';
import { toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { useState, type ReactNode } from 'react';
import { v4 as newId } from 'uuid';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import { useEditForm } from '../../../shared/forms/edit-form.hook';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useFormat, useLanguage, useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.util';
import { stopFormText } from '../stop-form.locales';
import { BLANK_STOP, readStopValues, toStopValues, type StopValues } from '../stop-values.rule';
import { stopsRepository } from '../stops.repository';
import { StopFields } from './stop-fields.component';

const WIDTH = 980;

export const AddStopDialog = ({ trip, onClose }: { trip: Trip; onClose(): void }): ReactNode => {
  const t = useText(stopFormText);
  const language = useLanguage();
  const [requestId] = useState(() => newId());
  const read = (values: StopValues) => readStopValues(values, BLANK_STOP, language);
  const form = useApiForm({
    initial: BLANK_STOP,
    text: stopFormText,
    check: values => read(values).problems,
    send: values =>
      stopsRepository.add.send({ params: trip, body: { ...read(values).plan, requestId } }),
    onDone: () => {
      showToast(t('added'));
      onClose();
    },
  });
  return (
    <FormDialog title={t('addStop')} size={WIDTH} form={form} onClose={onClose}>
      <StopFields form={form} nearby={trip.deliveries.filter(isLocated)} />
    </FormDialog>
  );
};

export const EditStopDialog = ({
  stop,
  onClose,
}: {
  stop: Delivery;
  onClose(): void;
}): ReactNode => {
  const t = useText(stopFormText);
  const label = useText(stopText);
  const format = useFormat();
  const language = useLanguage();
  const [initial] = useState(() => toStopValues(planOfStop(stop), language));
  const read = (values: StopValues) => readStopValues(values, initial, language);
  const form = useEditForm({
    initial,
    stored: planOfStop(stop),
    text: stopFormText,
    check: values => read(values).problems,
    read: values => read(values).plan,
    save: body => stopsRepository.edit.send({ params: stop, body }),
    onDone: onClose,
  });
  const { stored } = form;
  const invoices = stored.invoices.map(({ number, totalValue, items }) =>
    [
      label('invoice', { number }),
      format.money(totalValue),
      ...items.map(item => `${format.number(item.quantity)} ${item.unit} ${item.description}`),
    ].join(' · '),
  );

  return (
    <FormDialog title={t('editStop')} size={WIDTH} form={form} onClose={onClose}>
      <StopFields form={form} />
      <FieldConflicts
        form={form}
        words={{
          customer: [label('customer'), stored.customer.name],
          addressText: [label('address'), stored.addressText],
          pin: [t('pin'), toTypedPin(stored.pin)],
          invoices: [label('invoices'), invoices.join('\n')],
        }}
      />
    </FormDialog>
  );
};

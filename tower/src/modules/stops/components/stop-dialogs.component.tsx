import { isLocated } from '@haulnote/contract/core/place.util';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { mergeInvoices } from '@haulnote/contract/planning/invoice-merge.rule';
import { planOfStop } from '@haulnote/contract/planning/stop.rule';
import type { StopPlan } from '@haulnote/contract/planning/stop.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useState, type ReactNode } from 'react';
import { v4 as newId } from 'uuid';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { useEditForm } from '../../../shared/forms/edit-form.hook';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useLanguage, useText } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';
import { showToast } from '../../../shared/ui/toast.util';
import type { Conventions } from '../invoice-values.rule';
import { stopFormText } from '../stop-form.locales';
import { BLANK_STOP, readStopValues, toStopValues, type StopValues } from '../stop-values.rule';
import { stopsRepository } from '../stops.repository';
import { ReasonField } from './reason-field.component';
import { StopConflicts } from './stop-conflicts.component';
import { StopFields } from './stop-fields.component';

const WIDTH = 980;

const useConventions = (): Conventions => ({ ...useSession().company, language: useLanguage() });

export const AddStopDialog = ({ trip, onClose }: { trip: Trip; onClose(): void }): ReactNode => {
  const t = useText(stopFormText);
  const conventions = useConventions();
  const [requestId] = useState(() => newId());
  const read = (values: StopValues) => readStopValues(values, BLANK_STOP, conventions);
  const form = useApiForm({
    initial: BLANK_STOP,
    text: stopFormText,
    check: values => read(values).problems,
    send: values =>
      stopsRepository.add.send({
        params: trip,
        body: { ...read(values).plan, requestId, reason: values.reason },
      }),
    onDone: () => {
      showToast(t('added'));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t('addStop')}
      size={WIDTH}
      form={form}
      aside={trip.status === 'in_progress' && <ReasonField form={form} />}
      onClose={onClose}
    >
      <StopFields form={form} nearby={trip.deliveries.filter(isLocated)} />
    </FormDialog>
  );
};

export const EditStopDialog = ({
  stop,
  isWithDriver,
  onClose,
}: {
  stop: Delivery;
  isWithDriver: boolean;
  onClose(): void;
}): ReactNode => {
  const t = useText(stopFormText);
  const conventions = useConventions();
  const [initial] = useState(() => toStopValues(planOfStop(stop), conventions));
  const read = (values: StopValues) => readStopValues(values, initial, conventions);
  const form = useEditForm<StopValues, StopPlan>({
    initial,
    stored: planOfStop(stop),
    text: stopFormText,
    check: values => read(values).problems,
    read: values => read(values).plan,
    merges: { invoices: mergeInvoices },
    save: (edit, _, { reason }) =>
      stopsRepository.edit.send({ params: stop, body: { ...edit, reason } }),
    onDone: onClose,
  });
  return (
    <FormDialog
      title={t('editStop')}
      size={WIDTH}
      form={form}
      aside={isWithDriver && <ReasonField form={form} />}
      onClose={onClose}
    >
      <StopFields form={form} />
      <StopConflicts form={form} />
    </FormDialog>
  );
};

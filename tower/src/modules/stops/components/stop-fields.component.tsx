import type { Point } from '@haulnote/contract/core/place.util';
import { pinOf } from '@haulnote/contract/planning/stop.rule';
import type { KnownCustomer } from '@haulnote/contract/planning/stop.schema';
import { readTypedPin, toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { Box, Group, Stack } from '@mantine/core';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '../../../shared/forms/fields.component';
import { useText } from '../../../shared/i18n/text.hook';
import { MapView, type MapViewPin } from '../../map';
import { stopFormText } from '../stop-form.locales';
import { toTypedCustomer, type StopForm } from '../stop-values.rule';
import { CustomerFields } from './customer-fields.component';
import { InvoiceFields } from './invoice-fields.component';

/** Until there is a pin, the map shows the places that are `nearby`. */
export const StopFields = ({
  form,
  nearby = [],
}: {
  form: StopForm;
  nearby?: Point[];
}): ReactNode => {
  const t = useText(stopFormText);
  const label = useText(stopText);
  const typedPin = useWatch({ control: form.control, name: 'pin' });
  // The map follows a pin that is typed or suggested, and holds still under a click.
  const [followedPin, followPin] = useState(typedPin);
  const untypedAddress = useRef(form.getValues('addressText'));
  const asTyped = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  const pins = useMemo((): MapViewPin[] => {
    const pin = readTypedPin(typedPin);
    return pin ? [{ ...pin, id: 'pin', text: '', label: t('pin'), tone: 'action' }] : [];
  }, [typedPin, t]);

  const pickCustomer = (known: KnownCustomer): void => {
    form.setValue('customer', toTypedCustomer(known), asTyped);
    form.setValue('isKnownCustomer', true);
    if (!known.addressText || !['', untypedAddress.current].includes(form.getValues('addressText')))
      return;
    untypedAddress.current = known.addressText;
    form.setValue('addressText', known.addressText, asTyped);
    form.setValue('pin', toTypedPin(pinOf(known)), asTyped);
    followPin(form.getValues('pin'));
  };

  return (
    <>
      <Group align="flex-start">
        <Stack gap="xs" flex="3 1 400px" miw={0}>
          <CustomerFields form={form} onPick={pickCustomer} />
          <TextField form={form} name="addressText" label={label('address')} />
          <TextField
            form={form}
            name="pin"
            label={t('pin')}
            description={t('pinHint')}
            onInput={({ currentTarget }) =>
              readTypedPin(currentTarget.value) && followPin(currentTarget.value)
            }
          />
        </Stack>
        <Box flex="2 1 300px">
          <MapView
            label={t('map')}
            height={292}
            pins={pins}
            frame={pins.length > 0 ? pins : nearby}
            fitKey={followedPin}
            onMapClick={point => form.setValue('pin', toTypedPin(point), asTyped)}
          />
        </Box>
      </Group>
      <InvoiceFields form={form} />
    </>
  );
};

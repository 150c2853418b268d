import type { Point } from '@haulnote/contract/core/place.util';
import { readTypedPin, toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import { Anchor, Box, Group, Stack } from '@mantine/core';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '../../../shared/forms/fields.component';
import { useText } from '../../../shared/i18n/text.hook';
import { isSameAddress, type TypedPlace } from '../hooks/typed-place.hook';
import { placeText } from '../place.locales';
import { MapView, type MapViewPin } from './map-view.component';

interface PlaceFieldsProps extends PropsWithChildren {
  place: TypedPlace;
  /** What the map shows until there is a pin. */
  nearby?: Point[];
}

/** An address and its pin beside a map. `children` are the fields above them. */
export const PlaceFields = ({ place, nearby = [], children }: PlaceFieldsProps): ReactNode => {
  const t = useText(placeText);
  const { form, known } = place;
  const [addressText, typedPin] = useWatch({ control: form.control, name: ['addressText', 'pin'] });
  const pins = useMemo((): MapViewPin[] => {
    const pin = readTypedPin(typedPin);
    return pin ? [{ ...pin, id: 'pin', text: '', label: t('pin'), tone: 'action' }] : [];
  }, [typedPin, t]);

  // The map follows a pin that is typed or picked, and holds still under a click.
  const [clickedPin, setClickedPin] = useState('');
  const [followedPin, followPin] = useState(typedPin);
  if (pins.length > 0 && ![clickedPin, followedPin].includes(typedPin)) followPin(typedPin);

  const placePin = (point: Point): void => {
    setClickedPin(toTypedPin(point));
    form.setValue('pin', toTypedPin(point), {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  };

  const isPinCleared = known.pin && !typedPin && !isSameAddress(addressText, known.addressText);
  const clearedHint = (
    <>
      {t('pinCleared')}{' '}
      <Anchor
        component="button"
        type="button"
        size="xs"
        onClick={() => place.pick({ ...known, addressText })}
      >
        {t('keepPin')}
      </Anchor>
    </>
  );

  return (
    <Group align="flex-start">
      <Stack gap="xs" flex="3 1 400px" miw={0}>
        {children}
        <TextField
          form={form}
          name="addressText"
          label={t('address')}
          onChange={({ target }) => place.changeAddress(target.value)}
        />
        <TextField
          form={form}
          name="pin"
          label={t('pin')}
          description={isPinCleared ? clearedHint : t('pinHint')}
        />
      </Stack>
      <Box flex="2 1 300px">
        <MapView
          label={t('map')}
          height={292}
          pins={pins}
          frame={pins.length > 0 ? pins : nearby}
          fitKey={followedPin}
          onMapClick={placePin}
        />
      </Box>
    </Group>
  );
};

import type { AddressParts } from '@haulnote/contract/deliveries/revision.schema';
import { addressKeyOf } from '@haulnote/contract/imports/address-key.rule';
import { useState } from 'react';
import type { ApiForm } from '../../../shared/forms/api-form.hook';

export interface PlaceValues {
  addressText: string;
  addressParts: AddressParts | null;
  pin: string;
}

export interface TypedPlace {
  form: ApiForm<PlaceValues>;
  /** The place as it was stored or picked. */
  known: PlaceValues;
  pick(place: PlaceValues): void;
  /** Another address loses the known one's pin and parts, and gets them back when it is restored. */
  changeAddress(addressText: string): void;
}

export const isSameAddress = (a: string, b: string): boolean => addressKeyOf(a) === addressKeyOf(b);

/** Keeps a form's pin true to its address. */
export const useTypedPlace = <Values extends PlaceValues>(
  wholeForm: ApiForm<Values>,
): TypedPlace => {
  const form = wholeForm as unknown as ApiForm<PlaceValues>;
  const [known, setKnown] = useState<PlaceValues>(() => ({ ...form.getValues() }));
  const asTyped = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  const pick = (place: PlaceValues): void => {
    setKnown(place);
    form.setValue('addressText', place.addressText, asTyped);
    form.setValue('addressParts', place.addressParts);
    form.setValue('pin', place.pin, asTyped);
  };

  const changeAddress = (addressText: string): void => {
    const wasKnown = isSameAddress(form.getValues('addressText'), known.addressText);
    const isKnown = isSameAddress(addressText, known.addressText);
    form.setValue('addressText', addressText, asTyped);
    if (isKnown === wasKnown) return;
    form.setValue('addressParts', isKnown ? known.addressParts : null);
    const isPlacedByHand = form.getValues('pin') !== (wasKnown ? known.pin : '');
    if (!isPlacedByHand) form.setValue('pin', isKnown ? known.pin : '', asTyped);
  };

  return { form, known, pick, changeAddress };
};

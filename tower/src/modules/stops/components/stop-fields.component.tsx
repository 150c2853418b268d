import type { Point } from '@haulnote/contract/core/place.util';
import type { SiteSuggestion } from '@haulnote/contract/customers/site.schema';
import { toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import { useRef, type ReactNode } from 'react';
import { isSameAddress, PlaceFields, useTypedPlace } from '../../map';
import { toTypedCustomer, type StopForm } from '../stop-values.rule';
import { CustomerFields } from './customer-fields.component';
import { InvoiceFields } from './invoice-fields.component';
import { VisitFields } from './visit-fields.component';

export const StopFields = ({ form, nearby }: { form: StopForm; nearby?: Point[] }): ReactNode => {
  const place = useTypedPlace(form);
  const untypedInstructions = useRef(form.getValues('instructions'));

  /** A site offers defaults, so it replaces no address or instructions that were typed here. */
  const pickSite = (site: SiteSuggestion): void => {
    const { addressText, instructions } = form.getValues();
    form.setValue('customer', toTypedCustomer(site), {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
    const untyped = ['', place.known.addressText, site.addressText];
    if (!site.addressText || !untyped.some(other => isSameAddress(other, addressText))) return;
    place.pick({ ...site, pin: toTypedPin(site.pin) });
    if (!['', untypedInstructions.current].includes(instructions)) return;
    untypedInstructions.current = site.instructions ?? '';
    form.setValue('instructions', untypedInstructions.current);
  };

  return (
    <>
      <PlaceFields place={place} nearby={nearby}>
        <CustomerFields form={form} onPick={pickSite} />
      </PlaceFields>
      <VisitFields form={form} />
      <InvoiceFields form={form} />
    </>
  );
};

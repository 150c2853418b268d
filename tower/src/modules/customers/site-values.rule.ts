import type { Problems } from '@haulnote/contract/core/problem';
import type { SiteFields } from '@haulnote/contract/customers/site.schema';
import { readTypedPin, toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import type { ApiForm } from '../../shared/forms/api-form.hook';

type TypedField = 'email' | 'pin' | 'instructions';

export type SiteValues = Omit<SiteFields, TypedField> & Record<TypedField, string>;

export type SiteForm = ApiForm<SiteValues>;

export const toSiteValues = (site: Partial<SiteFields>): SiteValues => ({
  name: site.name ?? '',
  phone: site.phone ?? '',
  email: site.email ?? '',
  addressText: site.addressText ?? '',
  addressParts: site.addressParts ?? null,
  pin: toTypedPin(site.pin ?? null),
  instructions: site.instructions ?? '',
  receivingHours: site.receivingHours ?? [],
});

export const readSiteValues = (values: SiteValues): { fields: SiteFields; problems: Problems } => {
  const pin = readTypedPin(values.pin);
  return {
    fields: {
      ...values,
      pin,
      email: values.email.trim() || null,
      instructions: values.instructions.trim() || null,
    },
    problems: values.pin.trim() && !pin ? { pin: 'not_a_pin' } : {},
  };
};

import * as v from 'valibot';
import { NullableString } from '../core/value.schema';
import { AddressParts, RevisionCustomer } from '../deliveries/revision.schema';
import { PlannedCustomer } from '../planning/plan.schema';
import { StopPlan } from '../planning/stop.schema';

export const MOST_RECEIVING_PERIODS = 14;

export const TimeOfDay = v.pipe(v.string(), v.nonEmpty('required'), v.isoTime());

/** Days count from Sunday as 0, and times are the company's. One that ends before it starts runs past midnight. */
const ReceivingPeriod = v.object({
  days: v.pipe(
    v.array(v.picklist([0, 1, 2, 3, 4, 5, 6])),
    v.minLength(1, 'no_day'),
    v.maxLength(7),
  ) as v.GenericSchema<number[]>,
  from: TimeOfDay,
  to: TimeOfDay,
});
export type ReceivingPeriod = v.InferOutput<typeof ReceivingPeriod>;

export const SiteFields = v.object({
  ...v.omit(PlannedCustomer, ['taxId']).entries,
  ...v.pick(StopPlan, ['addressText', 'addressParts', 'pin', 'instructions']).entries,
  receivingHours: v.optional(
    v.pipe(v.array(ReceivingPeriod), v.maxLength(MOST_RECEIVING_PERIODS)),
    [],
  ),
});
export type SiteFields = v.InferOutput<typeof SiteFields>;

/** What a site offers a new stop. A customer with no site is offered with an empty address. */
export const SiteSuggestion = v.object({
  id: v.string(),
  ...RevisionCustomer.entries,
  addressText: v.string(),
  addressParts: v.nullable(AddressParts),
  pin: StopPlan.entries.pin,
  instructions: NullableString,
});
export type SiteSuggestion = v.InferOutput<typeof SiteSuggestion>;

export const CompanySite = v.object({
  ...SiteSuggestion.entries,
  receivingHours: v.array(ReceivingPeriod),
  lastReceiver: v.nullable(v.object({ name: v.string(), doc: NullableString })),
});
export type CompanySite = v.InferOutput<typeof CompanySite>;

import { NOWHERE } from '@haulnote/contract/core/place.util';
import type { StopPlan } from '@haulnote/contract/planning/stop.schema';
import type { StopFields } from '../stops';

export const fieldsOfPlan = ({ pin, invoices, ...fields }: StopPlan): StopFields => ({
  ...fields,
  ...(pin ?? NOWHERE),
});

export const fieldChangesOf = ({
  pin,
  invoices,
  ...fields
}: Partial<StopPlan>): Partial<StopFields> => ({
  ...fields,
  ...(pin === null ? NOWHERE : pin),
});

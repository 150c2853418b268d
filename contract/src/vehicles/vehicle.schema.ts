import * as v from 'valibot';
import { Vehicle } from '../auth/auth.schema';
import { searchEntries } from '../core/search.schema';
import { requiredText, text } from '../core/value.schema';

/** `abc-1234` and `ABC 1234` are one plate. */
export const normalPlate = (typed: string): string => typed.replace(/[\s.·–-]/g, '').toUpperCase();

export const CompanyVehicle = v.object({
  ...Vehicle.entries,
  trackerId: v.string(),
  active: v.boolean(),
});
export type CompanyVehicle = v.InferOutput<typeof CompanyVehicle>;

export const VehicleFields = v.object({
  plate: v.pipe(text(20), v.transform(normalPlate), v.nonEmpty('required')),
  model: requiredText(),
  capacityKg: v.pipe(v.number(), v.minValue(1), v.maxValue(1_000_000)),
  /** As its tracker names itself. Empty for none. */
  trackerId: v.optional(text()),
  active: v.optional(v.boolean(), true),
});
export type VehicleFields = v.InferOutput<typeof VehicleFields>;

export const VEHICLE_STATES = ['active', 'inactive'] as const;

export const VehicleFilter = v.object({
  status: v.optional(v.picklist(VEHICLE_STATES)),
  ...searchEntries,
});
export type VehicleFilter = v.InferOutput<typeof VehicleFilter>;

import { VehicleFields, type CompanyVehicle } from '@haulnote/contract/vehicles/vehicle.schema';
import { sql } from 'kysely';
import { addVehicle, editVehicle, selectVehicles } from '../../vehicles';
import { joinRepeats, refuseTaken, requireOfNew } from './entry-checks';
import { pairUp, repeatsASheet, type Likeness, type Pairs } from './pair-up.rule';
import type { Entry, Known, Plan } from './register.interface';
import { planUnlessInactive, type Review } from './review';
import { saidOf } from './said.service';
import { valuesOf } from './values.rule';
import { oneByOne, writesOf, type Writes } from './writes';

type StoredVehicle = CompanyVehicle & { hasDriven: boolean };

export type VehiclePlan = Plan<StoredVehicle>;

const LONGEST_PLATE = 10;

const loadVehicles = async ({ db, companyId }: Review): Promise<Known<StoredVehicle>[]> => {
  const rows = await selectVehicles(db, companyId)
    .select([saidOf('vehicles'), sql<boolean>`last_odometer is not null`.as('hasDriven')])
    .orderBy('plate')
    .execute();
  return rows.map(({ said, ...stored }) => ({
    stored,
    said: said ?? undefined,
    values: valuesOf({
      vehiclePlate: stored.plate,
      model: stored.model,
      capacityKg: String(stored.capacityKg),
      trackerId: stored.trackerId,
    }),
  }));
};

/** A vehicle is known by its plate. One that a sheet gave and no longer lists may have had it mistyped. */
const pairVehicles = (
  review: Review,
  entries: readonly Entry[],
  knowns: readonly Known<StoredVehicle>[],
): Pairs<StoredVehicle> => {
  const sure = pairUp(entries, knowns, [
    { keyOf: values => review.keyOf(values, 'vehiclePlate') },
    { keyOf: review.vehicleKeyOf },
  ]);
  const isCorrectedSheet = repeatsASheet(sure);
  const mistyped: Omit<Likeness<StoredVehicle>, 'keyOf'> = {
    needsOnlyOne: true,
    accepts: (_, { said, stored }) => Boolean(said) && stored.active,
    doubt: {
      field: 'vehiclePlate',
      isLikely: ({ stored }) => isCorrectedSheet && !stored.hasDriven,
    },
  };
  // Plates that differ only in two neighbouring characters, at each place in turn.
  const slips = Array.from({ length: LONGEST_PLATE }, (_, at): Likeness<StoredVehicle> => ({
    ...mistyped,
    keyOf: ({ vehiclePlate = '' }) =>
      vehiclePlate && `${vehiclePlate.slice(0, at)}?${vehiclePlate.slice(at + 2)}`,
  }));
  const sameTracker = { ...mistyped, keyOf: ({ trackerId = '' }) => trackerId };
  return pairUp(entries, knowns, [sameTracker, ...slips], sure);
};

/** A plate that is all that a driver's row says of a vehicle adds none. */
export const planVehicles = async (
  review: Review,
  given: readonly Entry[],
  drivers: readonly Entry[],
): Promise<VehiclePlan[]> => {
  const entries = joinRepeats(review, given, review.vehicleKeyOf);
  const knowns = await loadVehicles(review);
  const pairs = pairVehicles(review, entries, knowns);
  // A sheet that still has the former plate does not undo a Mercosur one.
  for (const [{ values }, { known }] of pairs)
    if (review.vehicleKeyOf(values) === known.stored.plate)
      values.vehiclePlate = known.stored.plate;
  const driversRows = new Set(drivers.map(({ origin }) => origin));
  const isOnlyNamed = ({ origin, values }: Entry): boolean =>
    driversRows.has(origin) && Object.keys(values).join() === 'vehiclePlate';

  const plans = entries
    .filter(entry => !isOnlyNamed(entry) || (pairs.has(entry) && !pairs.get(entry)?.doubt))
    .map(entry => planUnlessInactive(review, entry, pairs.get(entry), 'vehiclePlate'));
  requireOfNew(review, plans, {
    vehiclePlate: 'no_plate_column',
    model: 'no_model_column',
    capacityKg: 'no_capacity_column',
  });
  for (const field of ['vehiclePlate', 'trackerId'] as const)
    refuseTaken(
      review,
      plans,
      field,
      knowns.map(({ values }) => values[field]),
    );
  return plans;
};

export const vehicleWritesOf = (plans: readonly VehiclePlan[]): Writes =>
  writesOf(plans, {
    schema: VehicleFields,
    fieldsOf: ({ changes: { vehiclePlate, model, capacityKg, trackerId } }) => ({
      plate: vehiclePlate,
      model,
      capacityKg: capacityKg ? Number(capacityKg) : undefined,
      trackerId,
    }),
    ...oneByOne(addVehicle, editVehicle),
  });

import { DriverFields } from '@haulnote/contract/accounts/account.schema';
import type { ImportField } from '@haulnote/contract/imports/import.schema';
import { sql, type SqlBool } from 'kysely';
import { addDriver, editDriver } from '../../accounts';
import { joinRepeats, refuseTaken, requireOfNew } from './entry-checks';
import { pairUp, type Likeness } from './pair-up.rule';
import { planVehicles, vehicleWritesOf, type VehiclePlan } from './plan-vehicles.service';
import type { Entries, Entry, Known, Plan, RegisterPlan, Values } from './register.interface';
import { planUnlessInactive, type Review } from './review';
import { saidOf } from './said.service';
import { valuesOf } from './values.rule';
import { oneByOne, writesOf } from './writes';

type StoredDriver = DriverFields & { id: string; active: boolean };

/** The plate that a vehicle has once the import is done. */
const plateAfter = ({ known, changes }: VehiclePlan): string | undefined =>
  changes.vehiclePlate ?? known?.values.vehiclePlate;

/** Their vehicles go by the plates that they will have, so that a corrected plate is no change of vehicle. */
const loadDrivers = async (
  { db, companyId }: Review,
  vehicles: readonly VehiclePlan[],
): Promise<Known<StoredDriver>[]> => {
  const rows = await db
    .selectFrom('accounts')
    .select(['id', 'name', 'email', 'licenceNumber', 'mobile', 'defaultVehicleId', 'active'])
    .select(saidOf('accounts'))
    .select(
      sql<string | null>`(select plate from vehicles where id = default_vehicle_id)`.as('plate'),
    )
    .where(eb => eb.and({ companyId, role: 'driver' }))
    .orderBy('active', 'desc')
    .orderBy('id')
    .execute();
  const newPlates = new Map(
    vehicles.flatMap(plan =>
      [plan.known?.said, plan.known?.values].map(
        values => [values?.vehiclePlate, plateAfter(plan)] as const,
      ),
    ),
  );
  const withNewPlate = (values: Values): Values =>
    values.vehiclePlate
      ? { ...values, vehiclePlate: newPlates.get(values.vehiclePlate) ?? values.vehiclePlate }
      : values;
  return rows.map(({ said, plate, ...stored }) => {
    const { name, email, licenceNumber, mobile } = stored;
    const values = valuesOf({
      driverName: name,
      email,
      licenceNumber,
      mobile,
      vehiclePlate: plate,
    });
    return { stored, said: said ? withNewPlate(said) : undefined, values: withNewPlate(values) };
  });
};

/**
 * A driver is known by their licence or their e-mail address, or else by their name. Hours and money follow
 * a driver, so a row that differs in more than that is another person, who may have inherited the address.
 */
const likenessesOf = ({ keyOf, differIn }: Review): Likeness<StoredDriver>[] => {
  const by = (...fields: ImportField[]): Likeness<StoredDriver> => ({
    keyOf: values => keyOf(values, ...fields),
  });
  const contradicts = ({ values }: Entry, known: Known, field: ImportField): boolean =>
    differIn(field, values, known.values) &&
    differIn(field, values, { ...known.values, ...known.said });
  return [
    by('licenceNumber', 'email'),
    by('licenceNumber', 'driverName'),
    by('email', 'driverName'),
    by('mobile', 'driverName'),
    by('licenceNumber', 'mobile'),
    { ...by('licenceNumber'), doubt: { field: 'driverName', isLikely: () => true } },
    {
      ...by('email'),
      accepts: (entry, known) =>
        !contradicts(entry, known, 'driverName') || !contradicts(entry, known, 'licenceNumber'),
    },
    {
      ...by('driverName'),
      needsOnlyOne: true,
      accepts: (entry, known) =>
        !contradicts(entry, known, 'licenceNumber') ||
        (known.stored.active &&
          !contradicts(entry, known, 'email') &&
          !contradicts(entry, known, 'mobile')),
      doubt: { field: 'licenceNumber', isLikely: ({ said }) => Boolean(said) },
    },
  ];
};

/** Leaves each driver with the plate of a vehicle that will be in service, or with none. */
const settlePlates = (
  review: Review,
  drivers: readonly Entry[],
  vehicles: readonly VehiclePlan[],
): void => {
  const byKey = new Map(vehicles.map(plan => [review.vehicleKeyOf(plan.entry.values), plan]));
  for (const { origin, values } of drivers.filter(driver => driver.values.vehiclePlate)) {
    const vehicle = byKey.get(review.vehicleKeyOf(values));
    if (!vehicle)
      review.findings.warn('vehicle_left_out', origin, 'vehiclePlate', values.vehiclePlate);
    if (vehicle && vehicle.known?.stored.active !== false)
      values.vehiclePlate = plateAfter(vehicle);
    else delete values.vehiclePlate;
  }
};

/** Sign-in names no company, so another company's active driver holds an address too. */
const loadTakenEmails = async (
  { db, companyId }: Review,
  plans: readonly Plan[],
): Promise<string[]> => {
  const rows = await db
    .selectFrom('accounts')
    .select('email')
    .where('role', '=', 'driver')
    .where(eb => eb.or({ companyId, active: true }))
    .where(sql<SqlBool>`email = any(${plans.flatMap(({ changes }) => changes.email ?? [])})`)
    .execute();
  return rows.map(({ email }) => email);
};

const planDrivers = async (
  review: Review,
  given: readonly Entry[],
  vehicles: readonly VehiclePlan[],
): Promise<Plan<StoredDriver>[]> => {
  if (given.length === 0) return [];
  const entries = (['licenceNumber', 'email'] as const).reduce(
    (rows, field) =>
      joinRepeats(review, rows, values => review.keyOf(values, field), [
        'driverName',
        'licenceNumber',
      ]),
    given,
  );
  settlePlates(review, entries, vehicles);
  const pairs = pairUp(entries, await loadDrivers(review, vehicles), likenessesOf(review));
  const plans = entries.map(entry =>
    planUnlessInactive(review, entry, pairs.get(entry), 'driverName'),
  );
  requireOfNew(review, plans, {
    driverName: 'no_driver_column',
    licenceNumber: 'no_licence_column',
  });
  refuseTaken(review, plans, 'email', await loadTakenEmails(review, plans));
  return plans;
};

export const planFleet = async (review: Review, entries: Entries): Promise<RegisterPlan> => {
  const vehicles = await planVehicles(review, entries.vehicles, entries.drivers);
  const drivers = await planDrivers(review, entries.drivers, vehicles);
  const byPlate = new Map(vehicles.map(plan => [plateAfter(plan), plan]));
  const ofVehicles = vehicleWritesOf(vehicles);
  const ofDrivers = writesOf(drivers, {
    schema: DriverFields,
    fieldsOf: ({ known, changes: { driverName, email, licenceNumber, mobile, vehiclePlate } }) => ({
      name: driverName,
      email: known ? email : (email ?? ''),
      licenceNumber,
      mobile,
      defaultVehicleId: vehiclePlate && byPlate.get(vehiclePlate)?.id,
    }),
    ...oneByOne(addDriver, editDriver),
  });
  return {
    lists: [
      { kind: 'driver', plans: drivers },
      { kind: 'vehicle', plans: vehicles },
    ],
    // Editing a vehicle locks its open trips, so that comes last.
    writes: [
      ...ofVehicles.additions,
      ...ofDrivers.additions,
      ...ofDrivers.edits,
      ...ofVehicles.edits,
    ],
  };
};

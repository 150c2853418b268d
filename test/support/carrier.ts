import { randomUUID } from 'node:crypto';
import { listAuditEntries } from '@haulnote/contract/audit/audit.route';
import { signInDriver, signInStaff } from '../../dev/api-client';
import { hashPassword } from '../../server/src/core/access/secrets';
import { transact } from '../../server/src/core/transaction';
import type { RunningServer } from '../../server/src/server';
import { insertCompany } from '../../server/src/modules/company/create-company.service';
import { insertTrip } from '../../server/src/modules/trips/insert-trip.service';
import { loadTrip } from '../../server/src/modules/trips/trip.query';
import { driverActions } from './driver-actions';
import { plannedStop } from './records';

const password = randomUUID();
const passwordHash = hashPassword(password);

/** A new company with one vehicle, its driver and an administrator, both signed in over HTTP. */
export const createCarrier = async (
  { url, services }: Pick<RunningServer, 'url' | 'services'>,
  settings = {},
) => {
  const { db } = services;
  const companyId = await insertCompany(db, {
    name: 'Transportes Serra Mar',
    country: 'BR',
    currency: 'BRL',
    timeZone: 'America/Sao_Paulo',
    language: 'en',
    expenseLimit: '500',
    drivingRules: 'brazil',
    ...settings,
  });
  let tripCount = 0;

  const addVehicle = (plate: string) =>
    db
      .insertInto('vehicles')
      .values({ companyId, plate, model: 'Iveco Daily', capacityKg: 1500 })
      .returningAll()
      .executeTakeFirstOrThrow();
  const vehicle = await addVehicle('RIO2A18');

  const addAccount = async fields => {
    const email = `${randomUUID().slice(0, 13)}@serramar.example`;
    const account = await db
      .insertInto('accounts')
      .values({ companyId, email, passwordHash: await passwordHash, ...fields })
      .returning(['id', 'name', 'email'])
      .executeTakeFirstOrThrow();
    return { ...account, password };
  };
  const addDriver = async (fields = {}) => {
    const account = await addAccount({
      role: 'driver',
      name: 'Davi Moreira',
      licenceNumber: '04817320561',
      defaultVehicleId: vehicle.id,
      ...fields,
    });
    const client = await signInDriver(url, account);
    return { ...account, ...client, ...driverActions(client) };
  };
  const addStaff = async (role: 'admin' | 'operator', name = 'Olívia Ramos') => {
    const account = await addAccount({ role, name });
    return { ...account, ...(await signInStaff(url, account)) };
  };
  const [driver, admin] = await Promise.all([addDriver(), addStaff('admin')]);

  /** The trip as the Tower sees it. */
  const readTrip = ({ id }) => loadTrip(db, companyId, id, { withFormerStops: true });

  const addTrip = async ({ stops = 2, ...plan } = {}) => {
    const deliveries = Array.from({ length: stops }, (_, index) => plannedStop(index + 1));
    const trip = {
      code: `T-${++tripCount}`,
      vehicleId: vehicle.id,
      driverId: driver.id,
      plannedStart: new Date().toISOString(),
      deliveries,
      ...plan,
    };
    return readTrip({
      id: await transact(services, { companyId }, tx => insertTrip(tx, trip)),
    });
  };

  /** Sets a trip's columns directly, as in `{ status: 'cancelled' }` or `{ driverId }`. */
  const changeTrip = ({ id }, changes) =>
    transact(services, { companyId }, async tx => {
      await tx.db.updateTable('trips').set(changes).where('id', '=', id).execute();
      tx.record({ type: 'trip.updated', subjectId: id, tripId: id });
    });

  /** What the audit trail says of one record, oldest first. */
  const auditOf = async ({ id }) =>
    (await admin.call(listAuditEntries)).rows.filter(row => row.subjectId === id).reverse();

  const deviations = () =>
    db
      .selectFrom('deviations')
      .selectAll()
      .where('companyId', '=', companyId)
      .orderBy('kind')
      .execute();

  return {
    companyId,
    vehicle,
    driver,
    admin,
    addVehicle,
    addDriver,
    addStaff,
    addTrip,
    readTrip,
    changeTrip,
    auditOf,
    deviations,
  };
};

export type Carrier = Awaited<ReturnType<typeof createCarrier>>;

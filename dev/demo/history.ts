import { toWallTime } from '@haulnote/contract/core/company-time.util';
import dayjs from 'dayjs';
import { sql, type Insertable } from 'kysely';
import { randomInt, randomUUID } from 'node:crypto';
import type { Tables } from '../../server/src/core/database/tables';
import { transact, type CompanyTransaction } from '../../server/src/core/transaction';
import { insertStops, refreshInvoiceResults } from '../../server/src/modules/stops';
import { TIME_ZONE } from './carrier';
import type { DemoStep } from './demo.interface';
import { inventDay, type PastDay } from './past-day';
import { drawSignature } from './pictures';
import { RECEIVERS } from './road-day';

const SUNDAY = 0;

/** In the order of the drivers. Each odometer is where today's demo takes over. */
const TRUCKS = [
  { odometer: 11_872, kmPerLitre: 6 },
  { odometer: 84_310, kmPerLitre: 9 },
  { odometer: 212_604, kmPerLitre: 4 },
];
const DIESEL_PRICE = 6.19;

interface Crew {
  companyId: string;
  driverId: string;
  vehicleId: string;
  signatureKey: string;
}

type PastTrip = PastDay &
  Crew & { tripId: string; day: string; startOdometer: number; km: number; litres: number };

type Rows<Table extends keyof Tables> = Insertable<Tables[Table]>[];

const inventTrips = (crew: Crew, index: number, pastDays: number): PastTrip[] => {
  const truck = TRUCKS[index] as (typeof TRUCKS)[number];
  const today = dayjs(toWallTime(Date.now(), TIME_ZONE));
  let startOdometer = truck.odometer;
  return Array.from({ length: pastDays }, (_, ago) => today.subtract(ago + 2, 'day'))
    .filter(date => date.day() !== SUNDAY)
    .map(date => {
      const [day, km] = [date.format('YYYY-MM-DD'), randomInt(60, 130)];
      const litres = Math.round(km / truck.kmPerLitre) + randomInt(-1, 2);
      startOdometer -= km;
      return { ...crew, ...inventDay(day), tripId: randomUUID(), day, startOdometer, km, litres };
    });
};

const recordOf = (
  { companyId, tripId, driverId }: PastTrip,
  receivedAt: string,
): Record<'id' | 'companyId' | 'tripId' | 'driverId' | 'receivedAt', string> => ({
  id: randomUUID(),
  companyId,
  tripId,
  driverId,
  receivedAt,
});

const rowOfTrip = (trip: PastTrip, index: number): Rows<'trips'>[number] => ({
  id: trip.tripId,
  companyId: trip.companyId,
  code: `LA-${801 + index}`,
  status: 'finished',
  driverId: trip.driverId,
  vehicleId: trip.vehicleId,
  createdAt: trip.startedAt,
  plannedStart: trip.startedAt,
  startedAt: trip.startedAt,
  startReceivedAt: trip.startedAt,
  endedAt: trip.endedAt,
  closedAt: trip.endedAt,
  startOdometer: trip.startOdometer,
  endOdometer: trip.startOdometer + trip.km,
});

const expensesOf = (trip: PastTrip): Rows<'expenses'> =>
  [
    {
      category: 'fuel' as const,
      amount: (trip.litres * DIESEL_PRICE).toFixed(2),
      litres: String(trip.litres),
      odometer: trip.startOdometer + trip.km,
    },
    { category: 'meal' as const, amount: `${randomInt(28, 45)}.50` },
  ].map(expense => ({
    ...recordOf(trip, trip.endedAt),
    ...expense,
    currency: 'BRL',
    date: trip.day,
    createdAt: trip.endedAt,
    paidBy: 'company',
    reviewStatus: 'approved',
  }));

const insertTrips = async (tx: CompanyTransaction, trips: PastTrip[]): Promise<void> => {
  const journey = trips.flatMap(trip =>
    trip.journey.map(event => ({ ...recordOf(trip, event.at), ...event })),
  );
  await tx.db.insertInto('trips').values(trips.map(rowOfTrip)).execute();
  await tx.db.insertInto('journeyEvents').values(journey).execute();
  await tx.db.insertInto('expenses').values(trips.flatMap(expensesOf)).execute();
  await insertStops(
    tx,
    trips.flatMap(({ tripId, stops }) =>
      stops.map(({ plan: { invoices, ...fields } }, index) => ({
        fields,
        invoices,
        tripId,
        sequence: index + 1,
      })),
    ),
  );
};

const insertNotes = async (tx: CompanyTransaction, trips: PastTrip[]): Promise<void> => {
  const visits = trips.flatMap(({ tripId, signatureKey, stops }) =>
    stops.flatMap((stop, index) =>
      stop.visits.map(({ outcome, occurrenceCode, arrivedAt, createdAt }) => ({
        trip: tripId,
        place: index + 1,
        outcome,
        reason: occurrenceCode,
        arrival: arrivedAt,
        at: createdAt,
        ...(['delivered', 'partial'].includes(outcome) && {
          signature: randomUUID(),
          drawing: signatureKey,
          receiver: RECEIVERS[index % RECEIVERS.length],
        }),
      })),
    ),
  );
  const { rows } = await sql<{ id: string }>`
    with visit as (
      select * from json_to_recordset(${JSON.stringify(visits)}) listed (trip uuid, place int, outcome text, reason text,
        arrival timestamptz, at timestamptz, signature uuid, drawing uuid, receiver text)
    ), picture as (
      insert into media (id, company_id, uploader_id, mime, size_bytes, sha256, received_at)
      select signature, company_id, uploader_id, mime, size_bytes, sha256, at from visit join media on id = drawing
    ), note as (
      insert into delivery_notes (id, company_id, trip_id, driver_id, delivery_id, outcome, occurrence_code,
        occurrence_label, receiver_name, signature_key, acceptance_status, lat, lng, created_at, received_at,
        arrived_at, arrival_source, due_at, items)
      select gen_random_uuid(), stop.company_id, trip, trip_driver_id, stop.id, outcome, reason,
        label, receiver, signature, 'none', lat, lng, at, at,
        arrival, case when arrival is not null then 'tap' end, window_to,
        case outcome when 'partial' then jsonb_build_array(
          jsonb_build_object('id', invoices #> '{0,items,0,id}', 'deliveredQuantity', '1')) else '[]' end
      from visit
      join deliveries stop on stop.trip_id = trip and sequence = place
      join stop_revisions on delivery_id = stop.id
      left join occurrence_types type on type.company_id = stop.company_id and code = reason
      returning delivery_id, outcome
    )
    update deliveries set status = outcome from note where id = delivery_id and outcome <> 'attempted'
    returning id`.execute(tx.db);
  await refreshInvoiceResults(tx, ...rows.map(({ id }) => id));
};

/** Past trips for reports and timesheets. They are written in bulk, since playing them would take a minute. */
export const seedHistory: DemoStep = async ({ server: { services }, drivers, size }) => {
  const crews = await Promise.all(
    drivers.map(async (driver, index) => ({
      ...(await services.db
        .selectFrom('accounts')
        .select(['companyId', 'id as driverId', 'defaultVehicleId as vehicleId'])
        .$narrowType<{ vehicleId: string }>()
        .where('id', '=', driver.id)
        .executeTakeFirstOrThrow()),
      signatureKey: await driver.upload(await drawSignature(index)),
    })),
  );
  const trips = crews
    .flatMap((crew, index) => inventTrips(crew, index, size.pastDays))
    .sort((a, b) => a.startedAt.localeCompare(b.startedAt));
  const { companyId } = crews[0] as Crew;
  // The notes come apart and raise no event, so that the trips count as closed long ago.
  for (const insert of [insertTrips, insertNotes])
    await transact(services, { companyId }, tx => insert(tx, trips));
};

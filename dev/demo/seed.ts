import type { PlannedDelivery } from '@haulnote/contract/planning/plan.schema';
import dayjs, { type Dayjs } from 'dayjs';
import { NOW } from '../../server/src/core/database/database';
import { transact } from '../../server/src/core/transaction';
import type { RunningServer } from '../../server/src/server';
import { insertTrip } from '../../server/src/modules/trips/insert-trip.service';
import accounts from '../accounts.json' with { type: 'json' };
import { signInDriver, signInStaff } from '../api-client';
import { seedAdvances } from './advances';
import { backdateArrivals, learnDemoPace } from './arrivals';
import { insertCarrier, type DemoAccount } from './carrier';
import { seedChat } from './chat';
import type { DemoSize } from './demo.interface';
import { seedHistory } from './history';
import { seedMorning } from './morning';
import { MINUTES_PER_STOP, playRoadDay, type RoadDay } from './road-day';
import { cityStops, longHaulStops } from './stops';
import { seedTracks } from './tracks';

interface DemoTrip {
  /** An index into the test logins. */
  driver: number;
  startsInHours: number;
  deliveries: PlannedDelivery[];
  day?: RoadDay;
  isForVehicle?: boolean;
  isCancelled?: boolean;
  isLongHaul?: boolean;
}

const DELIVERED = { outcome: 'delivered' } as const;

const demoTrips = (): DemoTrip[] => [
  {
    driver: 0,
    startsInHours: -26,
    deliveries: cityStops(0, 1, 4, 9),
    day: {
      odometer: 11_872,
      endOdometer: 11_940,
      notes: [
        DELIVERED,
        DELIVERED,
        { outcome: 'refused', occurrenceCode: '03', text: 'O gerente não reconheceu o pedido.' },
        DELIVERED,
      ],
      journey: [
        [1, 'driving_start'],
        [55, 'meal_break'],
        [90, 'driving_start'],
        [148, 'driving_end'],
      ],
      expenses: [
        { category: 'fuel', amount: '74.28', litres: '12', odometer: 11_880 },
        { category: 'meal', amount: '38.50' },
      ],
    },
  },
  { driver: 0, startsInHours: -20, deliveries: cityStops(6, 7), isCancelled: true },
  {
    driver: 1,
    startsInHours: -2,
    deliveries: cityStops(9, 10, 2, 5, 7, 8, 6),
    day: {
      odometer: 84_310,
      notes: [
        DELIVERED,
        { outcome: 'partial', occurrenceCode: '79', text: 'Volumes molhados ficaram no veículo.' },
        DELIVERED,
        { outcome: 'attempted', occurrenceCode: '21' },
      ],
      journey: [
        [1, 'driving_start'],
        [45, 'unloading'],
        [60, 'driving_start'],
      ],
      expenses: [{ category: 'parking', amount: '12.00' }],
      standstill: 'arrived',
    },
  },
  {
    driver: 2,
    startsInHours: -1.25,
    deliveries: cityStops(3, 4, 6, 8, 11),
    day: {
      odometer: 212_604,
      notes: [DELIVERED, { ...DELIVERED, lat: -22.9298, lng: -42.8221 }],
      journey: [
        [1, 'driving_start'],
        [8, 'fuel_stop'],
        [20, 'driving_start'],
      ],
      expenses: [
        { category: 'fuel', amount: '928.50', litres: '150', odometer: 212_607, paidBy: 'company' },
      ],
      standstill: 'closed_road',
    },
  },
  { driver: 0, startsInHours: 0.5, deliveries: cityStops(0, 1, 2, 3, 4) },
  { driver: 1, startsInHours: 5, deliveries: cityStops(5, 7, 11), isForVehicle: true },
  { driver: 0, startsInHours: 24, deliveries: longHaulStops(), isLongHaul: true },
];

const INSTRUCTIONS = [
  'Doca nos fundos, pela rua lateral. Procurar a Marta.',
  'Tocar o interfone e aguardar o conferente.',
];

/** Every other stop receives for two hours around its turn, and has instructions. */
const withWindows = (stops: PlannedDelivery[], start: Dayjs): PlannedDelivery[] =>
  stops.map((stop, index) => {
    if (index % 2 > 0) return stop;
    const opening = start.add(index * MINUTES_PER_STOP, 'minute').startOf('hour');
    return {
      ...stop,
      window: { from: opening.toISOString(), to: opening.add(2, 'hour').toISOString() },
      instructions: INSTRUCTIONS[(index / 2) % INSTRUCTIONS.length] as string,
    };
  });

// A month to report on, and the one before it to compare with.
const FULL_SIZE: DemoSize = { pastDays: 60, waitingStops: 90 };

export const seedOnce = async (server: RunningServer, size = FULL_SIZE): Promise<void> => {
  const { url, services } = server;
  const { db } = services;
  if (
    await db
      .selectFrom('accounts')
      .select('id')
      .where(
        'email',
        'in',
        accounts.map(({ email }) => email),
      )
      .executeTakeFirst()
  )
    return;
  const people = await insertCarrier(db);
  const now = dayjs()
    .subtract(dayjs().minute() % 15, 'minute')
    .startOf('minute');

  for (const [
    index,
    { driver, startsInHours, deliveries, day, isForVehicle, isCancelled, isLongHaul },
  ] of demoTrips().entries()) {
    const account = people[driver] as DemoAccount;
    const start = now.add(startsInHours * 60, 'minute');
    const plan = {
      code: `LA-${1041 + index}`,
      vehicleId: account.defaultVehicleId as string,
      driverId: isForVehicle ? null : account.id,
      plannedStart: start.toISOString(),
      deliveries: isLongHaul ? deliveries : withWindows(deliveries, start),
    };
    const tripId = await transact(services, account, tx => insertTrip(tx, plan));
    // Records older than their trip would be flagged as a wrong clock.
    const history = {
      createdAt: now.subtract(2, 'day').toISOString(),
      ...(isCancelled && { status: 'cancelled' as const, closedAt: NOW }),
    };
    await db.updateTable('trips').set(history).where('id', '=', tripId).execute();
    if (day) await playRoadDay(await signInDriver(url, account), tripId, day);
  }

  const drivers = await Promise.all(
    people
      .filter(person => person.defaultVehicleId)
      .map(async person => ({ id: person.id, ...(await signInDriver(url, person)) })),
  );
  const operator = await signInStaff(url, people.at(-1) as DemoAccount);
  for (const step of [
    seedTracks,
    seedChat,
    seedAdvances,
    seedMorning,
    seedHistory,
    backdateArrivals,
    learnDemoPace,
  ])
    await step({ server, drivers, operator, size });
};

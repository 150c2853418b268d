import { toWallTime } from '@haulnote/contract/core/company-time.util';
import { randomUUID } from 'node:crypto';
import { createStopTap } from '@haulnote/contract/arrivals/arrival.route';
import { createNote } from '@haulnote/contract/deliveries/delivery.route';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { NewNote } from '@haulnote/contract/deliveries/note.schema';
import { createExpense } from '@haulnote/contract/expenses/expense.route';
import type { NewExpense } from '@haulnote/contract/expenses/expense.schema';
import { createJourneyEvent } from '@haulnote/contract/journey/journey-event.route';
import type { JourneyType } from '@haulnote/contract/journey/journey.schema';
import { createProblemReport } from '@haulnote/contract/problems/problem-report.route';
import type { ProblemType } from '@haulnote/contract/problems/problem-report.schema';
import { endTrip, getTrip, startTrip } from '@haulnote/contract/trips/trip.route';
import dayjs from 'dayjs';
import type { ApiClient } from '../api-client';
import { TIME_ZONE } from './carrier';
import { drawCargoPhoto, drawReceipt, drawSignature, drawStubs } from './pictures';

export const DEPOT = { lat: -22.9126, lng: -42.8201 };

export const RECEIVERS = [
  'Cláudia Menezes',
  'Paulo Henrique Sá',
  'Rita Figueira',
  'Antônio Lessa',
  'Bianca Duarte',
];

export const MINUTES_PER_STOP = 25;
const MINUTES_DRIVING = 9;
const STOPS_PER_MISSING_STUB = 4;

type NoteScript = Pick<NewNote, 'outcome'> & Partial<NewNote>;

/** What a driver does on a trip, from its planned start. */
export interface RoadDay {
  odometer: number;
  /** For the first stops, in order. */
  notes: NoteScript[];
  journey: [minute: number, type: JourneyType][];
  expenses: (Pick<NewExpense, 'category' | 'amount'> & Partial<NewExpense>)[];
  /** After the last note: the driver is at the next stop, or held up on the way there. */
  standstill?: 'arrived' | ProblemType;
  endOdometer?: number;
}

const photographStubs = (
  driver: ApiClient,
  invoices: Delivery['invoices'],
): Promise<{ id: string; stubKey: string }[]> =>
  Promise.all(
    invoices.map(async ({ id, number }) => ({
      id,
      stubKey: await driver.upload(await drawStubs([number])),
    })),
  );

const recordStop = async (
  driver: ApiClient,
  { id: deliveryId, sequence, lat, lng, invoices }: Delivery,
  script: NoteScript,
  createdAt: string,
): Promise<void> => {
  const isReceived = script.outcome === 'delivered' || script.outcome === 'partial';
  const proof = isReceived && {
    receiverName: RECEIVERS[sequence % RECEIVERS.length],
    receiverDoc: `RG 2${sequence}.481.30${sequence}-7`,
    signatureKey: await driver.upload(await drawSignature(sequence)),
    invoices: await photographStubs(
      driver,
      sequence % STOPS_PER_MISSING_STUB === 0 ? [] : invoices,
    ),
  };
  const photoKey = await driver.upload(await drawCargoPhoto(sequence));
  const items = (invoices[0]?.items ?? [])
    .slice(0, 1)
    .map(({ id }) => ({ id, deliveredQuantity: '1' }));
  await driver.call(createNote, {
    body: {
      id: randomUUID(),
      deliveryId,
      createdAt,
      lat: lat && lat + 0.0001 * sequence,
      lng,
      items,
      attachments: [{ id: photoKey, kind: 'photo', storageKey: photoKey }],
      ...proof,
      ...script,
    },
  });
};

const recordStandstill = (
  driver: ApiClient,
  type: NonNullable<RoadDay['standstill']>,
  { id: deliveryId, lat, lng }: Delivery,
  record: { id: string; tripId: string; at: string },
): Promise<unknown> =>
  type === 'arrived'
    ? driver.call(createStopTap, { body: { ...record, type, deliveryId } })
    : driver.call(createProblemReport, { body: { ...record, type, isOver: false, lat, lng } });

/** Plays a day through the driver API, so that the demo holds only what the server itself would store. */
export const playRoadDay = async (
  driver: ApiClient,
  tripId: string,
  day: RoadDay,
): Promise<void> => {
  const params = { id: tripId };
  const trip = await driver.call(getTrip, { params });
  const at = (minute: number): string =>
    dayjs(trip.plannedStart).add(minute, 'minute').toISOString();

  await driver.call(startTrip, {
    params,
    body: { id: randomUUID(), odometer: day.odometer, at: at(0), ...DEPOT },
  });
  for (const [minute, type] of day.journey) {
    await driver.call(createJourneyEvent, {
      body: { id: randomUUID(), tripId, type, at: at(minute), ...DEPOT },
    });
  }
  for (const [index, script] of day.notes.entries()) {
    await recordStop(
      driver,
      trip.deliveries[index] as Delivery,
      { arrivedAt: at(index * MINUTES_PER_STOP + MINUTES_DRIVING), ...script },
      at((index + 1) * MINUTES_PER_STOP),
    );
  }
  for (const [index, expense] of day.expenses.entries()) {
    const createdAt = at(10 + index * 30);
    await driver.call(createExpense, {
      body: {
        id: randomUUID(),
        tripId,
        createdAt,
        date: toWallTime(createdAt, TIME_ZONE).slice(0, 10),
        receiptKey: await driver.upload(await drawReceipt(index)),
        ...expense,
      },
    });
  }
  if (day.standstill) {
    await recordStandstill(driver, day.standstill, trip.deliveries[day.notes.length] as Delivery, {
      id: randomUUID(),
      tripId,
      at: at(day.notes.length * MINUTES_PER_STOP + MINUTES_DRIVING),
    });
  }
  if (day.endOdometer) {
    await driver.call(endTrip, {
      params,
      body: {
        id: randomUUID(),
        odometer: day.endOdometer,
        at: at((day.notes.length + 2) * MINUTES_PER_STOP),
        ...DEPOT,
      },
    });
  }
};

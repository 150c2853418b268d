import { fromWallTime } from '@haulnote/contract/core/company-time.util';
import type { NewNote } from '@haulnote/contract/deliveries/note.schema';
import type { JourneyType } from '@haulnote/contract/journey/journey.schema';
import type { PlannedDelivery } from '@haulnote/contract/planning/plan.schema';
import dayjs from 'dayjs';
import { randomInt } from 'node:crypto';
import { TIME_ZONE } from './carrier';
import { MINUTES_PER_STOP } from './road-day';
import { cityStops } from './stops';

type PastVisit = Pick<NewNote, 'outcome' | 'occurrenceCode' | 'createdAt' | 'arrivedAt'>;

export interface PastDay {
  startedAt: string;
  endedAt: string;
  stops: { plan: PlannedDelivery; visits: PastVisit[] }[];
  journey: { at: string; type: JourneyType }[];
}

const SHOPS = 12;
const STOPS_BEFORE_LUNCH = 9;
const LUNCH_MINUTES = 60;
const REFUSAL_CODES = ['03', '03', '04', '05', '08'];

const oneIn = (times: number): boolean => randomInt(times) === 0;

const inventResult = (): Pick<PastVisit, 'outcome' | 'occurrenceCode'> => {
  if (oneIn(30))
    return {
      outcome: 'refused',
      occurrenceCode: REFUSAL_CODES[randomInt(REFUSAL_CODES.length)] as string,
    };
  return oneIn(40)
    ? { outcome: 'partial', occurrenceCode: '09' }
    : { outcome: 'delivered', occurrenceCode: null };
};

/** A driver's round of the city, with the odd late arrival, closed door and refusal. */
export const inventDay = (day: string): PastDay => {
  const start = dayjs(fromWallTime(`${day}T07:${randomInt(10, 40)}`, TIME_ZONE));
  const at = (minute: number): string => start.add(minute, 'minute').toISOString();
  const turnOf = (index: number): number =>
    (index + 1) * MINUTES_PER_STOP + (index < STOPS_BEFORE_LUNCH ? 0 : LUNCH_MINUTES);

  const firstShop = randomInt(SHOPS);
  const shops = Array.from(
    { length: randomInt(10, SHOPS + 1) },
    (_, index) => (firstShop + index) % SHOPS,
  );
  const stops = cityStops(...shops).map((plan, index) => {
    const arrival = turnOf(index);
    const closing = arrival + (oneIn(12) ? -15 : 90);
    const attempt = {
      outcome: 'attempted',
      occurrenceCode: '21',
      arrivedAt: at(arrival - 8),
      createdAt: at(arrival - 4),
    } as const;
    const visit = {
      ...inventResult(),
      arrivedAt: oneIn(25) ? null : at(arrival),
      createdAt: at(arrival + randomInt(8, 17)),
    };
    return {
      plan: { ...plan, window: oneIn(5) ? null : { from: at(closing - 180), to: at(closing) } },
      visits: oneIn(25) ? [attempt, visit] : [visit],
    };
  });

  const afterLunch = turnOf(STOPS_BEFORE_LUNCH) - 8;
  const end = turnOf(stops.length) + randomInt(25);
  const journey: [number, JourneyType][] = [
    [0, 'loading'],
    [15, 'driving_start'],
    [afterLunch - LUNCH_MINUTES, 'meal_break'],
    [afterLunch, 'driving_start'],
    [end, 'driving_end'],
  ];
  return {
    startedAt: at(0),
    endedAt: at(end),
    stops,
    journey: journey.map(([minute, type]) => ({ at: at(minute), type })),
  };
};

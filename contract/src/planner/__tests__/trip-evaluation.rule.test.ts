import { describe, expect, it } from 'vitest';
import { evaluateTrip, isWithinLimits } from '../trip-evaluation.rule';

const MINUTE = 60;
const at = (hour: number, minute = 0) => (hour * 60 + minute) * MINUTE;
const legsOf = (...minutes: number[]) =>
  minutes.map(count => ({ metres: count * 500, seconds: count * MINUTE }));
const stop = (more = {}) => ({ load: 100, serviceSeconds: 10 * MINUTE, windows: [], ...more });
const CLOSED_FOR_LUNCH = [
  { from: at(14), to: at(17) },
  { from: at(8), to: at(12) },
];

describe('evaluating a trip', () => {
  it('adds up distance, time and load, with the way back', () => {
    const trip = evaluateTrip({ startAt: at(8) }, [stop(), stop()], legsOf(30, 20, 40));
    expect(trip).toMatchObject({
      metres: 45_000,
      drivingSeconds: 90 * MINUTE,
      seconds: 110 * MINUTE,
      endAt: at(9, 50),
      load: 200,
      visits: [
        { arriveAt: at(8, 30), leaveAt: at(8, 40) },
        { arriveAt: at(9), leaveAt: at(9, 10) },
      ],
    });
    expect(isWithinLimits(trip)).toBe(true);
  });

  it('ends at the last stop when no way back is given', () => {
    expect(evaluateTrip({ startAt: at(8) }, [stop()], legsOf(30)).endAt).toBe(at(8, 40));
  });

  it.each([
    ['waits for the site to open', at(7), at(8), 0],
    ['serves at the moment of closing', at(12), at(12), 0],
    ['waits out the lunch break', at(12, 1), at(14), 0],
    ['serves a missed window on arrival, and says how late', at(17, 20), at(17, 20), 20 * MINUTE],
  ])('%s', (_, arriveAt, serveAt, lateSeconds) => {
    const trip = evaluateTrip(
      { startAt: arriveAt },
      [stop({ windows: CLOSED_FOR_LUNCH })],
      legsOf(0),
    );
    expect(trip.visits).toEqual([
      { arriveAt, serveAt, leaveAt: serveAt + 10 * MINUTE, lateSeconds },
    ]);
    expect(trip.missedWindows).toBe(lateSeconds > 0 ? 1 : 0);
  });

  it('allows a full vehicle and a full day, and measures what goes beyond', () => {
    const evaluate = (capacity: number, minutes: number) =>
      evaluateTrip(
        { startAt: at(8), capacity, workSeconds: minutes * MINUTE },
        [stop()],
        legsOf(25, 25),
      );
    expect(isWithinLimits(evaluate(100, 60))).toBe(true);
    expect(evaluate(70, 45)).toMatchObject({ overload: 30, overtimeSeconds: 15 * MINUTE });
  });

  it('takes each break only when there is more to drive', () => {
    const drivingBreak = { afterDrivingSeconds: at(2), seconds: 30 * MINUTE };
    const trip = evaluateTrip({ startAt: at(6), drivingBreak }, [stop(), stop()], legsOf(120, 121));
    expect(trip.visits.map(visit => visit.arriveAt)).toEqual([at(8), at(11, 11)]);
    expect(trip.drivingSeconds).toBe(241 * MINUTE);
  });
});

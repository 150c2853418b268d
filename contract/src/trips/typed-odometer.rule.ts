import * as v from 'valibot';
import { findProblems, type Problems } from '../core/problem';
import { readTypedWhole } from '../core/typed-number.rule';
import { Odometer } from '../core/value.schema';

const Reading = v.object({ odometer: Odometer });

/** Check the typed text first: one that cannot be read gives NaN. */
export const readOdometer = (typed: string): number => Number(readTypedWhole(typed).value);

export const checkTypedOdometer = (field: string, typed: string): Problems => {
  const problem =
    readTypedWhole(typed).problem ??
    findProblems(Reading, { odometer: readOdometer(typed) }).odometer;
  return problem ? { [field]: problem } : {};
};

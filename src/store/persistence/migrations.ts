import { FORMAT_VERSION } from './format-version';

/**
 * The steps of one stored shape, each under the format that it leads to. A format that leaves the
 * shape alone needs none. A step is a pure function, which runs at every read of an older value.
 */
export type Migrations = Record<number, (older: never) => unknown>;

export const migrate = <Value>(stored: Value, fromFormat: number, steps: Migrations): Value => {
  let value: unknown = stored;
  for (let format = fromFormat + 1; format <= FORMAT_VERSION; format++) {
    const step = steps[format];
    if (step) value = step(value as never);
  }
  return value as Value;
};

import { FORMAT_VERSION } from './format-version';

/**
 * The steps of one stored shape, each under the format that it leads to. A format that leaves the
 * shape alone needs none. A step is a pure function, which runs at every read of an older value.
 */
export type Migrations = Record<number, (older: never, key: string) => unknown>;

/** `key` is what the value is stored under, for a shape whose steps need that. */
export const migrate = <Value>(
  stored: Value,
  fromFormat: number,
  steps: Migrations,
  key = '',
): Value => {
  let value: unknown = stored;
  for (let format = fromFormat + 1; format <= FORMAT_VERSION; format++) {
    const step = steps[format];
    if (step) value = step(value as never, key);
  }
  return value as Value;
};

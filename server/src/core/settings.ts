import { availableParallelism, totalmem } from 'node:os';
import { resolve } from 'node:path';
import ipaddr from 'ipaddr.js';
import * as v from 'valibot';
import { SetupError } from './setup-error';

const wholeNumber = (min: number, max: number): v.GenericSchema<string, number> => {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
};

const address = (scheme: RegExp, example: string): v.GenericSchema<string> =>
  v.pipe(v.string(), v.regex(scheme, `must be an address such as ${example}`));

// A hop count would be read as the address 0.0.0.n, and a /0 would trust every caller.
const isProxy = (name: string): boolean =>
  name === 'loopback' ||
  (!/^\d+$|\/0$/.test(name) && (ipaddr.isValid(name) || ipaddr.isValidCIDR(name)));

const Proxies = v.pipe(
  v.string(),
  v.transform(list => list.split(',').map(proxy => proxy.trim())),
  v.check(
    proxies => proxies.every(isProxy),
    'must list addresses, ranges or loopback, as in loopback,10.0.0.0/8',
  ),
);

const BYTES_FOR_EACH_TASK_PROCESS = 600 * 2 ** 20;

/** A core is left for requests, but three processes let a task of each length run, memory allowing. */
const taskProcessesForMachine = (): string => {
  const memory = Math.min(totalmem(), process.constrainedMemory() || Infinity);
  const byMemory = Math.floor(memory / BYTES_FOR_EACH_TASK_PROCESS);
  const byCores = Math.max(3, availableParallelism() - 1);
  return String(Math.max(2, Math.min(byMemory, byCores, 8)));
};

const SettingsSchema = v.object({
  DATABASE_URL: v.optional(
    address(/^postgres(ql)?:\/\//, 'postgres://user:password@localhost:5432/haulnote'),
    '',
  ),
  DATABASE_POOL_SIZE: v.optional(wholeNumber(2, 500), '8'),
  TASK_PROCESSES: v.optional(wholeNumber(2, 64), taskProcessesForMachine),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(wholeNumber(0, 65_535), '3000'),
  PUBLIC_URL: v.optional(address(/^https?:\/\/[\w.:[\]-]+\/?$/, 'https://haulnote.example.com')),
  TRUST_PROXY: v.optional(Proxies),
  MEDIA_DIR: v.optional(
    v.pipe(
      v.string(),
      v.transform(path => resolve(path)),
    ),
    '.data/media',
  ),
  LOG_LEVEL: v.optional(
    v.picklist(
      ['silent', 'error', 'warn', 'info', 'debug'],
      'must be silent, error, warn, info or debug',
    ),
    'info',
  ),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export type Environment = Record<string, string | undefined>;

/** Reads settings from the environment, where an empty value counts as none. */
export const parseEnvironment = <S extends v.GenericSchema>(
  schema: S,
  environment: Environment,
): v.InferOutput<S> => {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(schema, given, { abortPipeEarly: true });
  if (result.success) return result.output;
  const lines = result.issues.map(issue =>
    [v.getDotPath(issue), `${issue.message}.`].filter(Boolean).join(' '),
  );
  throw new SetupError([...lines, 'Settings are listed in .env.example.'].join('\n'));
};

export const readSettings = (environment: Environment): Settings =>
  parseEnvironment(SettingsSchema, environment);

import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { digest } from '../../core/access/secrets';
import { rateLimited } from '../../core/http/api-error';
import type { Caller } from './caller.rule';

const WINDOW_SECONDS = 15 * 60;
const FAMILIAR_SECONDS = 90 * 24 * 3600;
// A driver may stay signed in for years before needing the password again.
const FAMILIAR_DEVICE_SECONDS = 3 * 365 * 24 * 3600;

export const TRIES_PER_PASSWORD = 10;
export const FAILURES_PER_NETWORK = 100;
export const TRIES_FROM_NEW_NETWORKS = 50;

type Verify = () => Promise<boolean>;

interface Device {
  accountId: string | undefined;
  deviceKey: string | undefined;
}

interface SignInAttempt extends Device {
  caller: Caller;
  login: string;
  passwordHash: string | undefined;
}

const countersIn = (pool: pg.Pool): RateLimiterPostgres =>
  new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'password_tries',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: TRIES_PER_PASSWORD,
    duration: WINDOW_SECONDS,
  });

/** One subscriber holds a whole IPv6 /64. */
const networkOf = (address: string): string =>
  ipaddr.isValid(address) ? ipaddr.process(address).toByteArray().slice(0, 8).join('.') : '';

/** Refuses once the key has been tried more than `most` times in 15 minutes. */
export const countTry = async (pool: pg.Pool, key: string, most: number): Promise<void> => {
  const tries = await countersIn(pool).penalty(digest(key));
  if (tries.consumedPoints > most) throw rateLimited(tries.msBeforeNext / 1000);
};

/** Allows a few wrong tries under one key. Each counts before it is checked, so a burst gains nothing. */
export const limitTries = async (
  pool: pg.Pool,
  key: string,
  verify: Verify,
  mostTries = TRIES_PER_PASSWORD,
): Promise<boolean> => {
  await countTry(pool, key, mostTries);
  const isRight = await verify();
  if (isRight) await countersIn(pool).delete(digest(key));
  return isRight;
};

const isRemembered = async (pool: pg.Pool, key: string): Promise<boolean> =>
  (await countersIn(pool).get(digest(key))) !== null;

const remember = async (pool: pg.Pool, key: string, seconds: number): Promise<void> => {
  await countersIn(pool).set(digest(key), 1, seconds);
};

const keyOfDevice = ({ accountId, deviceKey }: Device): string =>
  `device ${accountId} ${deviceKey}`;

const keyOfSource = (source: Caller['source']): string => `source ${source}`;

export const rememberDevice = async (pool: pg.Pool, device: Device): Promise<void> => {
  if (device.deviceKey) await remember(pool, keyOfDevice(device), FAMILIAR_DEVICE_SECONDS);
};

/**
 * A proxy that adds no address passes on whatever a caller claims. Our own apps claim none,
 * so the sign-ins that succeed show which kind an unnamed proxy is.
 */
const mayBeInvented = async (pool: pg.Pool, { source }: Caller): Promise<boolean> =>
  source === 'forwarded'
    ? (await isRemembered(pool, keyOfSource('silent'))) ||
      !(await isRemembered(pool, keyOfSource('forwarded')))
    : source !== 'certain';

/**
 * Every count is per network, so that a stranger elsewhere locks nobody out. A network that fails
 * on many accounts is refused too, but not for those that have signed in from it: it may be a depot.
 * Where an address may be invented, the networks that are new to an account also share one allowance.
 */
const limitByNetwork = async (
  pool: pg.Pool,
  { caller, login, passwordHash }: SignInAttempt,
  verify: Verify,
): Promise<boolean> => {
  const counters = countersIn(pool);
  const network = digest(networkOf(caller.address));
  const visitor = `${network} ${login}`;
  const isNew = !(await isRemembered(pool, visitor));

  const failures = await counters.get(network);
  if (isNew && failures && failures.consumedPoints >= FAILURES_PER_NETWORK)
    throw rateLimited(failures.msBeforeNext / 1000);

  const verifyWithinAllowance: Verify = async () =>
    isNew && (await mayBeInvented(pool, caller))
      ? limitTries(pool, `${login} ${passwordHash}`, verify, TRIES_FROM_NEW_NETWORKS)
      : verify();

  const isRight = await limitTries(pool, `${visitor} ${passwordHash}`, verifyWithinAllowance);
  await (isRight ? remember(pool, visitor, FAMILIAR_SECONDS) : counters.penalty(network));
  return isRight;
};

/**
 * A device that has signed in to the account has tries of its own, whatever its address.
 * Tries count against one password, so resetting it lifts the limit.
 */
export const limitSignIn = async (
  pool: pg.Pool,
  attempt: SignInAttempt,
  verify: Verify,
): Promise<boolean> => {
  const device = keyOfDevice(attempt);
  const isRight = await ((await isRemembered(pool, device))
    ? limitTries(pool, `${device} ${attempt.passwordHash}`, verify)
    : limitByNetwork(pool, attempt, verify));
  if (isRight) {
    await rememberDevice(pool, attempt);
    await remember(pool, keyOfSource(attempt.caller.source), FAMILIAR_SECONDS);
  }
  return isRight;
};

/** Limits a network's tries at codes. Only misses count, so a whole depot can join at once. */
export const limitGuesses = async <Found>(
  pool: pg.Pool,
  address: string,
  find: () => Promise<Found | undefined>,
): Promise<Found | undefined> => {
  const counters = countersIn(pool);
  const key = digest(`guesses ${networkOf(address)}`);
  const misses = await counters.get(key);
  if (misses && misses.consumedPoints >= FAILURES_PER_NETWORK)
    throw rateLimited(misses.msBeforeNext / 1000);
  const found = await find();
  if (!found) await counters.penalty(key);
  return found;
};

export const sweepPasswordTries = async (pool: pg.Pool): Promise<void> => {
  await pool.query('delete from password_tries where expire < $1', [Date.now()]);
};

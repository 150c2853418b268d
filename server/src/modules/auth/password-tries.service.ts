import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { digest } from '../../core/access/secrets';
import { rateLimited } from '../../core/http/api-error';

const WINDOW_SECONDS = 15 * 60;
const FAMILIAR_SECONDS = 90 * 24 * 3600;

export const TRIES_PER_PASSWORD = 10;
export const FAILURES_PER_NETWORK = 100;
export const TRIES_FROM_NEW_NETWORKS = 50;

type Verify = () => Promise<boolean>;

interface SignInAttempt {
  address: string;
  /** A proxy that nobody has vouched for may pass on whatever address a caller claims. */
  isAddressDoubtful: boolean;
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

/**
 * Every count is per network, so that a stranger elsewhere locks nobody out. A network that fails
 * on many accounts is refused too, but not for those that have signed in from it: it may be a depot.
 * Tries count against one password, so resetting it lifts the limit. Where addresses are doubtful,
 * the networks that are new to an account also share one allowance.
 */
export const limitSignIn = async (
  pool: pg.Pool,
  attempt: SignInAttempt,
  verify: Verify,
): Promise<boolean> => {
  const counters = countersIn(pool);
  const network = digest(networkOf(attempt.address));
  const visitor = digest(`${network} ${attempt.login}`);

  const failures = await counters.get(network);
  if (failures && failures.consumedPoints >= FAILURES_PER_NETWORK && !(await counters.get(visitor)))
    throw rateLimited(failures.msBeforeNext / 1000);

  const verifyWithinAllowance: Verify = async () =>
    attempt.isAddressDoubtful && !(await counters.get(visitor))
      ? limitTries(
          pool,
          `${attempt.login} ${attempt.passwordHash}`,
          verify,
          TRIES_FROM_NEW_NETWORKS,
        )
      : verify();

  const isRight = await limitTries(
    pool,
    `${visitor} ${attempt.passwordHash}`,
    verifyWithinAllowance,
  );
  await (isRight ? counters.set(visitor, 1, FAMILIAR_SECONDS) : counters.penalty(network));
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

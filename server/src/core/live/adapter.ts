import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';

interface AdapterEvents {
  onError(error: Error): void;
  /** The listening connection is back. What other processes said meanwhile went unheard. */
  onResume(): void;
}

/** The adapter answers a refusal with another try, so only silence ends its tries. */
const noAnswer = (): Promise<never> => new Promise(() => {});

/** Carries socket events between processes through PostgreSQL. */
export const createLiveAdapter = (
  pool: pg.Pool,
  { onError, onResume }: AdapterEvents,
): ReturnType<typeof createAdapter> => {
  let wasCut = false;
  let hasListener = false;
  const connect = async (): Promise<pg.PoolClient> => {
    // After a cut during LISTEN it asks twice. It would hear all twice, and give only one connection back.
    if (hasListener || pool.ending) return noAnswer();
    hasListener = true;
    const client = await pool.connect().catch(error => {
      hasListener = false;
      throw error;
    });
    if (pool.ending) {
      client.release();
      return noAnswer();
    }
    // The adapter never gives a cut connection back, so a few cuts would empty the pool for good.
    client.once('end', () => {
      wasCut = true;
      hasListener = false;
      client.release(true);
    });
    if (wasCut) onResume();
    return client;
  };
  return createAdapter({ connect, query: pool.query.bind(pool) } as pg.Pool, {
    errorHandler: onError,
  });
};

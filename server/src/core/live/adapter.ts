import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';

interface AdapterEvents {
  onError(error: Error): void;
  /** The listening connection is back. What other processes said meanwhile went unheard. */
  onResume(): void;
}

/** Carries socket events between processes through PostgreSQL. */
export const createLiveAdapter = (
  pool: pg.Pool,
  { onError, onResume }: AdapterEvents,
): ReturnType<typeof createAdapter> => {
  let wasCut = false;
  const connect = async (): Promise<pg.PoolClient> => {
    const client = await pool.connect();
    // The adapter never gives a cut connection back, so a few cuts would empty the pool for good.
    client.once('end', () => {
      wasCut = true;
      client.release(true);
    });
    if (wasCut) onResume();
    return client;
  };
  return createAdapter({ connect, query: pool.query.bind(pool) } as pg.Pool, {
    errorHandler: onError,
  });
};

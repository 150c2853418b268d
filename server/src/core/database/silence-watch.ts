import { Socket } from 'node:net';
import pg from 'pg';
import { createPool, type PoolOptions } from './database';

export interface SilenceWatch {
  /** A pool whose connections are cut when the database goes silent. */
  createPool(size: number, options?: PoolOptions): pg.Pool;
  start(): void;
  stop(): Promise<void>;
}

// Beats are counted, not time, so that a stall of this process is not blamed on the database.
const MOST_MISSED_BEATS = 5;

/**
 * Fails the queries that wait on a database that has stopped answering, so that none waits for ever
 * and the pools start afresh. It asks on a connection of its own, so a slow query is never cut.
 */
export const createSilenceWatch = (
  url: string,
  silenceMs: number,
  onError: (error: Error) => void,
): SilenceWatch => {
  const sockets = new Set<Socket>();
  const createSocket = (): Socket => {
    const socket = new Socket();
    sockets.add(socket.once('close', () => sockets.delete(socket)));
    return socket;
  };
  const createWatchedPool = (size: number, options?: PoolOptions): pg.Pool =>
    createPool(url, size, onError, { ...options, stream: createSocket });

  const ownPool = createWatchedPool(1);
  let beats: NodeJS.Timeout | undefined;
  let missedBeats = 0;
  let isAsking = false;

  const askForSignOfLife = async (): Promise<void> => {
    isAsking = true;
    const hasAnswered = await ownPool.query('select').then(
      () => true,
      error => error instanceof pg.DatabaseError,
    );
    isAsking = false;
    if (hasAnswered) missedBeats = 0;
  };

  const beat = (): void => {
    if (++missedBeats > MOST_MISSED_BEATS) {
      missedBeats = 0;
      sockets.forEach(socket => socket.destroy(new Error('PostgreSQL has stopped answering.')));
    } else if (!isAsking) askForSignOfLife();
  };

  return {
    createPool: createWatchedPool,
    start: () => {
      beat();
      beats = setInterval(beat, silenceMs / MOST_MISSED_BEATS);
    },
    stop: () => ownPool.end().finally(() => clearInterval(beats)),
  };
};

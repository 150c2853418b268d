import type { Access, Parsed, ReplyOf, Route } from '@haulnote/contract/core/route';
import type { FastifyBaseLogger, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type pg from 'pg';
import type { Socket } from 'socket.io';
import type { GenericSchema, InferOutput } from 'valibot';
import type { Actor, Actors } from './access/actors';
import type { Database } from './database/database';
import type { Transactor } from './database/prepared';
import type { ApiError } from './http/api-error';
import type { Live } from './live/live';
import type { Environment, Settings } from './settings';
import type { BackgroundTask } from './tasks/background-task';
import type { BackgroundTasks } from './tasks/background-tasks';
import type { TaskRunner } from './tasks/task-runner';
import type { Timeouts } from './timeouts';

export interface Services {
  settings: Settings;
  /** For a module to read its own settings from, in `setUp`. */
  environment: Environment;
  timeouts: Timeouts;
  db: Database;
  /** For requests that repeat a few look-ups by id, which take longer to plan than to run. It has its own connections. */
  preparedDb: Database;
  /** Transactions on those connections. */
  pipeline: Transactor;
  preparedPool: pg.Pool;
  pool: pg.Pool;
  actors: Actors;
  live: Live;
  tasks: TaskRunner;
  backgroundTasks: BackgroundTasks;
  log: FastifyBaseLogger;
}

export interface Call<R extends Route> {
  actor: R['access'] extends 'public' ? null : Actor;
  params: Parsed<R['params']>;
  query: Parsed<R['query']>;
  body: Parsed<R['body']>;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Endpoint {
  route: Route;
  handler(call: never, services: Services): Promise<unknown>;
}

/** Binds a route of the contract to its handler. Access and input are checked before it runs. */
export const handle = <R extends Route>(
  route: R,
  handler: (
    call: Call<R>,
    services: Services,
  ) => Promise<R['reply'] extends GenericSchema ? ReplyOf<R> : unknown>,
): Endpoint => ({ route, handler });

export interface SocketEvent<S extends GenericSchema = GenericSchema> {
  name: string;
  access: Exclude<Access, 'public' | 'erp' | 'tracker'>;
  payload: S;
  handler(
    call: { actor: Actor; socket: Socket; payload: InferOutput<S> },
    services: Services,
  ): Promise<void>;
  onRefusal?(socket: Socket, sent: unknown, refusal: ApiError): void;
}

export interface Job<Payload = never> {
  name: string;
  /** Runs on this schedule, once however many processes there are. */
  cron?: string;
  /** Starts this long after its schedule, so that the minute's larger jobs do not all run at once. */
  delaySeconds?: number;
  maxAttempts?: number;
  /** It waits on the message gateway, so it runs on workers of its own and can delay no other job. */
  usesGateway?: boolean;
  /** Lower goes first. The default is 0. */
  priority?: number;
  run(services: Services, payload: Payload, attempt: JobAttempt): Promise<void>;
}

interface JobAttempt {
  isLastAttempt: boolean;
  /** The server is shutting down, and waits for the job. A long one leaves the rest to its next run. */
  stopping: AbortSignal;
}

export interface ServerModule {
  endpoints?: Endpoint[];
  socketEvents?: SocketEvent[];
  jobs?: Job[];
  backgroundTasks?: BackgroundTask[];
  /** For what a route cannot say: static files, body parsers and hooks. Runs before routes are added. */
  setUp?(app: FastifyInstance, services: Services): Promise<void>;
}

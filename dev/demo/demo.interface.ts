import type { Tokens } from '@haulnote/contract/auth/auth.schema';
import type { RunningServer } from '../../server/src/server';
import type { ApiClient } from '../api-client';

export interface DemoSize {
  pastDays: number;
  waitingStops: number;
}

/** Adds to the demo once its trips exist. Drivers are signed in, in the order of the test logins. */
export type DemoStep = (demo: {
  server: RunningServer;
  drivers: (ApiClient & Tokens & { id: string })[];
  operator: ApiClient;
  size: DemoSize;
}) => Promise<void>;

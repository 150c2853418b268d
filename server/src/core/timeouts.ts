/** How long the server waits for others. */
export const TIMEOUTS = {
  /** For the next byte of a request. */
  callerSilenceMs: 60_000,
  /** For a whole request. It is longer than the phone gives its largest file on the worst signal. */
  wholeRequestMs: 3_600_000,
  /** For any sign of life from PostgreSQL. */
  databaseSilenceMs: 10_000,
  healthProbeMs: 3000,
  /** At shutdown, for a request's task. Its caller is then told to try again. */
  taskGraceMs: 10_000,
  /** At shutdown, for any request. Its connection is then cut. */
  requestGraceMs: 12_000,
};

export type Timeouts = typeof TIMEOUTS;

/** A logbook of one trip, from `[time, type, more?]` rows. The trip runs on unless `trip` says otherwise. */
export const logbookOf = (rows, { id = 'trip', visits = [], ...trip } = {}) => ({
  trips: [{ id, code: id, startedAt: null, endedAt: null, losses: [], ...trip }],
  events: rows.map(([at, type, more], index) => ({
    id: `${id} ${index}`,
    tripId: id,
    type,
    at,
    note: null,
    ...more,
  })),
  visits: visits.map(([arrivedAt, savedAt], index) => ({
    id: `${id} visit ${index}`,
    tripId: id,
    arrivedAt,
    savedAt,
  })),
});

export const lostAt = (at: string, regainedAt = null) => ({ losses: [{ at, regainedAt }] });

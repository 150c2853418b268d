import type { Draft, TripDraft } from './drafts.slice';

/** Format 1 named a draft's trip only in its key, after the form's name, and kept no code. */
export const withTripFromKey = (older: Draft, key: string): TripDraft => ({
  ...older,
  trip: { id: key.split('/')[1] ?? '', code: '' },
});

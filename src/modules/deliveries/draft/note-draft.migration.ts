import type { Draft, TripDraft } from '../../../store/drafts/drafts.slice';
import { withTripFromKey } from '../../../store/drafts/trip-draft.migration';
import type { NoteDraft } from './note-draft.interface';
import { LOST_REVISION } from './note-draft.rule';

/** Format 1 kept a note or an attempt under `<form>/<trip>/<stop>`, and nothing else about the stop. */
export const toFormat2 = (older: Draft, key: string): TripDraft & Partial<NoteDraft> => ({
  ...withTripFromKey(older, key),
  deliveryId: key.split('/')[2],
  revision: LOST_REVISION,
  isRevisionLost: true,
  declinedEditedAt: null,
  arrival: null,
  signingStamp: null,
  refusedInvoiceIds: [],
  invoiceOccurrences: {},
  stubs: [],
  awaitedStubId: null,
});

import { countGoods, hasGrown } from '@haulnote/contract/planning/trip-size.rule';
import type { StopChange, StopFields } from '../../stops';
import type { FinishedDraft, MatchedStop, StopDraft } from '../match.interface';
import { isSameJson } from './said';

export const asMatched = (stop: MatchedStop): MatchedStop => {
  const { id, tripId, tripStatus, status, shownRevision, isDropped } = stop;
  return { id, tripId, tripStatus, status, shownRevision, isDropped };
};

const editOf = ({ stored, fields, invoices }: StopDraft): StopChange => {
  const isChanged = (field: string): boolean =>
    !isSameJson(fields[field as keyof StopFields], stored.fields[field as keyof StopFields]);
  const changed = Object.fromEntries(Object.entries(fields).filter(([field]) => isChanged(field)));
  // A site learns a pin only when the source changes it, or the address.
  if (['lat', 'lng', 'addressText'].some(isChanged))
    Object.assign(changed, { lat: fields.lat, lng: fields.lng });
  return { id: stored.id, seenTripId: stored.tripId, fields: changed, invoices };
};

const newSaidOf = ({ stored, said, restate }: StopDraft): FinishedDraft['newSaid'] => {
  if (isSameJson(said, stored.said)) return undefined;
  return isSameJson(said, restate?.()) ? restate : () => said;
};

export const finishDraft = (draft: StopDraft, matched: MatchedStop): FinishedDraft => {
  const { stored, isEdited, move } = draft;
  return {
    stored: matched,
    edit: isEdited ? editOf(draft) : undefined,
    gainsGoods: isEdited && hasGrown(countGoods(stored.invoices), countGoods(draft.invoices)),
    newSaid: newSaidOf(draft),
    move,
  };
};

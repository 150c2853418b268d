import type { OutboxItem } from '../outbox/outbox.interface';
import { isEditable } from '../outbox/outbox.rule';
import type { Draft, DraftsState } from './drafts.slice';

export const isCorrectionDraft = (key: string, { id }: Draft): boolean => key.endsWith(id);

/** A new record's draft is spent once it is saved, and a correction's once its record can no longer be changed. */
export const spentDraftIds = ({ byKey }: DraftsState, items: readonly OutboxItem[]): string[] =>
  Object.entries(byKey).flatMap(([key, draft]) => {
    const saved = items.find(({ id }) => id === draft.id);
    const isSpent = isCorrectionDraft(key, draft) ? !saved || !isEditable(saved) : saved;
    return isSpent ? draft.id : [];
  });

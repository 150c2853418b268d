import type { OutboxItem } from '../outbox/outbox.interface';
import { isEditable } from '../outbox/outbox.rule';
import type { DraftsState } from './drafts.slice';

/**
 * A new record's draft is spent once it is saved. A correction's, whose key ends in its record's
 * id, is spent once that record can no longer be changed.
 */
export const spentDraftIds = ({ byKey }: DraftsState, items: readonly OutboxItem[]): string[] =>
  Object.entries(byKey).flatMap(([key, { id }]) => {
    const saved = items.find(item => item.id === id);
    const isSpent = key.endsWith(id) ? !saved || !isEditable(saved) : saved;
    return isSpent ? id : [];
  });

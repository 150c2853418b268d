import { ignore } from '../../core/async.util';
import type { Workspace } from '../../session/workspace';
import { itemsOf } from '../../store/outbox/item.rule';
import type { NewItem } from '../../store/outbox/outbox.interface';
import { selectPendingItems } from '../../store/outbox/outbox.selector';

/** Takes the place of the note's requests that still wait, so that a mistyped number gets no link. */
export const requestNewLink = async (
  { outbox, store }: Workspace,
  request: NewItem<'acceptance'>,
): Promise<void> => {
  await outbox.save([request]);
  const earlier = itemsOf(selectPendingItems(store.getState()), 'acceptance').filter(
    ({ id, payload }) => id !== request.id && payload.noteId === request.payload.noteId,
  );
  // One that the server may already hold stays, and goes first.
  for (const { id } of earlier) await outbox.discard(id).catch(ignore);
};

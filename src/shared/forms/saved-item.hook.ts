import { useState } from 'react';
import type { Entity, OutboxItem } from '../../store/outbox/outbox.interface';
import { itemsOf } from '../../store/outbox/outbox.rule';
import { useWorkspace } from '../app.context';

/** The outbox item that a form is changing, as it stood when the form opened. */
export const useSavedItem = <E extends Entity>(
  entity: E,
  recordId: string | undefined,
): OutboxItem<E> | undefined => {
  const { store } = useWorkspace();
  const [item] = useState(() =>
    itemsOf(store.getState().outbox.items, entity).find(({ id }) => id === recordId),
  );
  return item;
};

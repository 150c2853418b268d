import { useState } from 'react';
import { itemsOf } from '../../store/outbox/item.rule';
import type { KindName, OutboxItem } from '../../store/outbox/outbox.interface';
import { useWorkspace } from '../app.context';

/** The outbox item that a form is changing, as it stood when the form opened. */
export const useSavedItem = <Name extends KindName>(
  kind: Name,
  recordId: string | undefined,
): OutboxItem<Name> | undefined => {
  const { store } = useWorkspace();
  const [item] = useState(() =>
    itemsOf(store.getState().outbox.items, kind).find(({ id }) => id === recordId),
  );
  return item;
};

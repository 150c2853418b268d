import { createTransform } from 'redux-persist';
import { migrate } from '../persistence/migrations';
import type { SliceStorage } from '../persistence/stored-slice';
import type { KindName, OutboxItem } from './outbox.interface';
import { kindOf } from './outbox.rule';
import type { OutboxState } from './outbox.slice';

/** On disk, an item's kind is in the field `entity`. */
type StoredItem = Omit<OutboxItem, 'kind'> & { entity: KindName };

const kindField = createTransform<OutboxItem[], StoredItem[]>(
  items => items.map(({ kind, ...item }) => ({ ...item, entity: kind })),
  items => items.map(({ entity, ...item }) => ({ ...item, kind: entity }) as OutboxItem),
  { whitelist: ['items'] },
);

export const outboxStorage: SliceStorage<OutboxState> = {
  isKeptAfterSignOut: true,
  transforms: [kindField],
  migrations: {},
  afterMigrations: (state, fromFormat) => ({
    ...state,
    items: state.items.map(item => {
      const payload = migrate(item.payload, fromFormat, kindOf(item).payloadMigrations);
      return { ...item, payload } as OutboxItem;
    }),
  }),
};

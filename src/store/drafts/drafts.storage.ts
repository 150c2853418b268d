import type { KindName } from '../outbox/outbox.interface';
import { migrate, type Migrations } from '../persistence/migrations';
import type { SliceStorage } from '../persistence/stored-slice';
import * as RECORD_KINDS from '../record-kinds';
import type { DraftsState } from './drafts.slice';

type FormName = {
  [Name in KindName]: keyof (typeof RECORD_KINDS)[Name]['draftMigrations'];
}[KindName];

/** Starts with a form that some kind declares, so that no draft is without its migrations. */
export type DraftKey = FormName | `${FormName}/${string}`;

const migrationsOf = (draftKey: string): Migrations => {
  const [form] = draftKey.split('/');
  const forms = Object.values(RECORD_KINDS).flatMap(kind =>
    Object.entries<Migrations>(kind.draftMigrations),
  );
  return forms.find(([name]) => name === form)?.[1] ?? {};
};

export const draftsStorage: SliceStorage<DraftsState> = {
  isKeptAfterSignOut: true,
  migrations: {},
  afterMigrations: (state, fromFormat) => ({
    ...state,
    byKey: Object.fromEntries(
      Object.entries(state.byKey).map(([key, draft]) => [
        key,
        migrate(draft, fromFormat, migrationsOf(key)),
      ]),
    ),
  }),
};

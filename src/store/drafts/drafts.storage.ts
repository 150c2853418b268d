import type { KindName } from '../outbox/outbox.interface';
import type { RecordKind } from '../outbox/record-kind.interface';
import { migrate, type Migrations } from '../persistence/migrations';
import type { SliceStorage } from '../persistence/stored-slice';
import * as RECORD_KINDS from '../record-kinds';
import type { DraftsState } from './drafts.slice';

type FormName = {
  [Name in KindName]: keyof (typeof RECORD_KINDS)[Name]['draftMigrations'];
}[KindName];

/** Starts with a form that some kind declares, so that no draft is without its migrations. */
export type DraftKey = FormName | `${FormName}/${string}`;

type DraftOwner = Pick<RecordKind<unknown, string>, 'describeDraft' | 'draftMigrations'>;

const formNameOf = (draftKey: string): string => draftKey.split('/')[0] ?? '';

/** The kind of record whose form keeps its drafts under such a key. */
export const kindOfDraft = (draftKey: string): DraftOwner | undefined =>
  Object.values<DraftOwner>(RECORD_KINDS).find(
    kind => formNameOf(draftKey) in kind.draftMigrations,
  );

const migrationsOf = (draftKey: string): Migrations =>
  kindOfDraft(draftKey)?.draftMigrations[formNameOf(draftKey)] ?? {};

export const draftsStorage: SliceStorage<DraftsState> = {
  isKeptAfterSignOut: true,
  migrations: {},
  afterMigrations: (state, fromFormat) => ({
    ...state,
    byKey: Object.fromEntries(
      Object.entries(state.byKey).map(([key, draft]) => [
        key,
        migrate(draft, fromFormat, migrationsOf(key), key),
      ]),
    ),
  }),
};

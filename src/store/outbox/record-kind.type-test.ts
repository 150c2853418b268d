// Checked by `npm run typecheck`. Nothing imports this file.
import type { DraftKey } from '../drafts/drafts.storage';
import type * as RECORD_KINDS from '../record-kinds';
import type { KindName, NewItem } from './outbox.interface';
import type { Dependencies, RecordKind } from './record-kind.interface';

type Fits<Wanted, Given extends Wanted> = Given;

type OmissibleKeys<Shape> = {
  [Key in keyof Shape]-?: Omit<Shape, Key> extends Shape ? Key : never;
}[keyof Shape];

export type NoMemberCanBeLeftOut = Fits<
  never,
  OmissibleKeys<RecordKind<object>> | OmissibleKeys<Dependencies>
>;

export type EveryListedKindIsWhole = Fits<
  Record<keyof RecordKind<object>, unknown>,
  (typeof RECORD_KINDS)[KindName]
>;

// @ts-expect-error A kind that is not in the list cannot be saved.
export type UnlistedKind = Fits<NewItem['kind'], 'unlisted'>;

// @ts-expect-error An item cannot hold another kind's payload.
export type WrongPayload = Fits<NewItem, Omit<NewItem<'expense'>, 'kind'> & { kind: 'note' }>;

// @ts-expect-error A form that no kind declares cannot keep a draft.
export type UndeclaredForm = Fits<DraftKey, 'undeclared/1'>;

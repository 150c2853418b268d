import type { AddressParts } from '@haulnote/contract/deliveries/revision.schema';
import type { ImportField } from '@haulnote/contract/imports/import.schema';
import type { EntryKind } from '@haulnote/contract/imports/register.schema';
import type { Transaction } from '../../../core/transaction';
import type { Origin } from '../../intake';

/** A field that is empty is left out. */
export type Values = Partial<Record<ImportField, string>>;

/** A driver, vehicle, customer or site as a sheet gives it. */
export interface Entry {
  origin: Origin;
  values: Values;
}

export interface SiteEntry extends Entry {
  addressParts: AddressParts | null;
  /** Otherwise its `siteName` is its customer's. */
  hasOwnName: boolean;
}

export interface Entries {
  drivers: Entry[];
  vehicles: Entry[];
  sites: SiteEntry[];
}

/** One that the company has already. */
export interface Known<Stored extends { id: string } = { id: string }> {
  stored: Stored;
  values: Values;
  /** What sheets last said of it. Missing if none has listed it. */
  said?: Values;
}

/** What an import does with one entry. */
export interface Plan<Stored extends { id: string } = { id: string }, Given extends Entry = Entry> {
  entry: Given;
  known?: Known<Stored>;
  /** The known one's, or a new one's once it is written. */
  id?: string;
  /** What is written. For a new one that is all its values. */
  changes: Values;
  /** What is remembered for the next import. */
  said: Values;
}

export interface RegisterPlan {
  lists: { kind: EntryKind; plans: Plan[] }[];
  /** In order. Each adds or changes through the service that its form uses. */
  writes: ((tx: Transaction) => Promise<void>)[];
}

import { readdirSync } from 'node:fs';
import { join } from 'node:path';

type Fields = Record<string, unknown>;

/** How the simulation makes one kind of outbox record, and finds it again on the server. */
export interface SimulatedKind {
  /** As the app declares it. */
  name: string;
  /** The schema that it is sent in. Each of its fields must be compared, with more than one value. */
  schema: { entries: Fields };
  /** What the driver could do on this turn. A move is chosen in proportion to its weight. */
  moves?(turn): (false | null | undefined | { weight: number; make(): Promise<void> })[];
  /** The fields that the app adds to the payload when it sends the item. */
  sentWith?(item, savedTogether): Fields;
  /** Every record of this kind that the Tower shows, with its fields named as they were sent. */
  read(tower): Fields[] | Promise<Fields[]>;
  /** What tells records apart where the Tower shows no id. */
  keyOf?(record): string;
  /** Whether a later record with the same key rightly takes an earlier one's place. */
  isReplacedByLater?: boolean;
  /** For a field that is not stored as it was sent: whether what is stored agrees with it. */
  agrees?: Record<string, (recorded, stored, savedAt: number) => boolean>;
}

const FOLDER = join(import.meta.dirname, 'kinds');

const files = await Promise.all(
  readdirSync(FOLDER)
    .filter(file => file.endsWith('.kind.ts'))
    .map(file => import(join(FOLDER, file))),
);

/** Every file in `kinds/`, by the name of its kind. */
export const KINDS: Record<string, SimulatedKind> = Object.fromEntries(
  files.map(({ kind }) => [kind.name, kind]),
);

import { Mutex } from 'async-mutex';
import { create } from 'jsondiffpatch';
import { PIECE_LENGTH, type Rows } from './rows.service';

/** One stored value. It lies on disk as a whole copy and the changes since, so a write costs what it changed. */
export interface Journal<Value> {
  read(): Promise<Value | null>;
  /** All or nothing. The value must never be changed in place afterwards. */
  write(value: Value): Promise<void>;
  /** As `write`, and leaves nothing of earlier values on disk. */
  writeWhole(value: Value): Promise<void>;
  /** Writes the value whole if a later write would soon have to. */
  tidy(): Promise<void>;
}

interface JournalOptions<Value> {
  encode?(value: Value): string;
  decode?(text: string): Value;
  /** For a large value whose changes only add to it, which is not worth measuring at each write. */
  onlyGrows?: boolean;
}

const differ = create({
  objectHash: (item, index) => (item as { id?: string } | null)?.id ?? `#${index}`,
  omitRemovedValues: true,
});

/** Reading one more row takes about as long as reading this many characters. */
const ROW_WEIGHT = 300;

/** Changes that outweigh their value this many times give way to a whole copy. */
const MOST_OVERWEIGHT = 4;

const weightOf = (changes: readonly string[]): number =>
  changes.reduce((sum, { length }) => sum + length + ROW_WEIGHT, 0);

export const openJournal = <Value>(
  rows: Rows,
  name: string,
  { encode = JSON.stringify, decode = JSON.parse, onlyGrows }: JournalOptions<Value> = {},
): Journal<Value> => {
  const turn = new Mutex();
  let last: { value: Value; changesWeight: number } | null = null;
  const onDisk = (): typeof last => (rows.isKnown(name) ? last : null);

  const writeWhole = async (value: Value): Promise<void> => {
    await rows.write(name, encode(value));
    last = { value, changesWeight: 0 };
  };

  const write = async (value: Value): Promise<void> => {
    const before = onDisk();
    if (!before) return writeWhole(value);
    const difference = differ.diff(before.value, value);
    if (!difference) return;
    const change = JSON.stringify(difference);
    const changesWeight = before.changesWeight + weightOf([change]);
    const isOverweight = !onlyGrows && changesWeight > MOST_OVERWEIGHT * encode(value).length;
    if (isOverweight || change.length > PIECE_LENGTH) return writeWhole(value);
    await rows.appendChange(name, change);
    last = { value, changesWeight };
  };

  const tidy = async (): Promise<void> => {
    const known = onDisk();
    if (!known?.changesWeight) return;
    if (known.changesWeight > (MOST_OVERWEIGHT / 2) * encode(known.value).length)
      await writeWhole(known.value);
  };

  const read = async (): Promise<Value | null> => {
    const known = onDisk();
    if (known) return known.value;
    last = null;
    const stored = await rows.read(name);
    if (!stored) return null;
    const value = stored.changes.reduce(
      (before, change) => differ.patch(before, JSON.parse(change)) as Value,
      decode(stored.whole),
    );
    last = { value, changesWeight: weightOf(stored.changes) };
    return value;
  };

  return {
    read: () => turn.runExclusive(read),
    tidy: () => turn.runExclusive(tidy),
    write: value => turn.runExclusive(() => write(value)),
    writeWhole: value => turn.runExclusive(() => writeWhole(value)),
  };
};

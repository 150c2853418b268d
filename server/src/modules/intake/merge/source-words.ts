import type { SourceKind } from './said';
import type { Values } from './values';

type OtherWords<Word> = Partial<Record<SourceKind, Word>>;

/** What one kind of source last said, with what the other kinds had said before it. */
export type Words<Word> = Word & { kind?: SourceKind; others?: OtherWords<Word> };

/** Undefined if this kind has not spoken. */
export const wordOf = <Word>(said: Words<Word>, kind: SourceKind): Word | undefined =>
  said.kind === kind ? said : said.others?.[kind];

/** What the other kinds have said. */
export const wordsBeside = <Word>(said: Words<Word>, kind: SourceKind): Word[] => {
  const own = wordOf(said, kind);
  const words: (Word | undefined)[] = [said.kind && said, ...Object.values(said.others ?? {})];
  return words.filter((word): word is Word => word !== undefined && word !== own);
};

/** The words of the other kinds, once this one has spoken. `last` is the last speaker's. */
export const othersThan = <Word>(
  kind: SourceKind,
  said: Words<Word>,
  last: Word,
): OtherWords<Word> | undefined =>
  !said.kind || said.kind === kind
    ? said.others
    : { ...said.others, [said.kind]: last, [kind]: undefined };

/**
 * What to hold each field against, where several kinds of source take turns. One that repeats itself
 * changes nothing, and a stored value that any of them gave is not a person's.
 */
export const valuesSaidFor = <Field extends string>(
  kind: SourceKind,
  said: Words<{ values: Values<Field> }>,
  { stored, given }: Record<'stored' | 'given', Values<Field>>,
): Values<Field> => {
  if (!said.others) return said.values;
  const own = wordOf(said, kind)?.values;
  const words = wordsBeside(said, kind);
  const values = { ...(own ?? said.values) };
  for (const field of Object.keys(given) as Field[]) {
    const isRepeated = own && own[field] === given[field];
    if (!isRepeated && words.some(word => word.values[field] === stored[field]))
      values[field] = stored[field];
  }
  return values;
};

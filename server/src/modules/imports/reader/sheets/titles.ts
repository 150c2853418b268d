import type { TableColumn } from './table.interface';
import { createWordReader, type Synonyms } from './title-words';

/** How one field's column is recognised. Titles are lists of English ones, the likeliest first. */
export interface FieldTitles {
  titles: string;
  /** Titles that mean other things too, and count only when the column's values fit. */
  guesses?: string;
  /** Words that may stand beside a title's own. */
  qualifiers?: string;
  /** A qualifier that wins over every title without it. */
  preferred?: string;
  /** Its title still means it beside a word that is not known, if the values fit. */
  takesUnknownWords?: boolean;
  fits?(value: string): boolean;
}

/** All that is particular to one kind of sheet. */
export interface Vocabulary<Field extends string> {
  synonyms: Synonyms;
  /** What stands in brackets is a unit or a hint, and is passed over unless it is one of these words. */
  countInBrackets: string[];
  fields: Record<Field, FieldTitles>;
}

export interface KnownTitles {
  isKnown(title: string): boolean;
}

export interface Candidate<Field> {
  column: number;
  field: Field;
  score: number;
}

export interface TitleReader<Field> extends KnownTitles {
  wordsOf(title: string): string[];
  /** Every field that each column may hold, the likeliest first. */
  candidatesOf(columns: readonly TableColumn[]): Candidate<Field>[];
}

interface TitleMatch<Field> {
  field: Field;
  score: number;
  isGuess: boolean;
  hasUnknownWords: boolean;
}

// Each outweighs all that follow it.
const SCORES = {
  misfit: -4000,
  empty: -2000,
  unknownWord: -400,
  preferred: 200,
  laterTitle: -4,
  qualifier: -1,
};
const MOST_UNKNOWN_WORDS = 2;
const BRACKETS = /(?<=.)[([].*/;

export const createTitleReader = <Field extends string>({
  synonyms,
  countInBrackets,
  fields,
}: Vocabulary<Field>): TitleReader<Field> => {
  const dictionary = createWordReader(synonyms);
  const wordsOf = (title: string): string[] => [
    ...dictionary.wordsOf(title.replace(BRACKETS, '')),
    ...dictionary
      .wordsOf(BRACKETS.exec(title)?.[0] ?? '')
      .filter(word => countInBrackets.includes(word)),
  ];

  const patterns = (Object.keys(fields) as Field[]).flatMap(field => {
    const { titles, guesses, qualifiers = '', preferred = '' } = fields[field];
    const sure = titles.split(', ');
    const allowed = dictionary.wordsOf(preferred).concat(qualifiers.split(' '));
    return [...sure, ...(guesses?.split(', ') ?? [])].map((title, rank) => ({
      field,
      rank,
      allowed,
      own: dictionary.wordsOf(title),
      isGuess: rank >= sure.length,
    }));
  });

  const matchesOf = (title: string): TitleMatch<Field>[] => {
    const words = wordsOf(title);
    return patterns
      .filter(({ own }) => own.every(word => words.includes(word)))
      .flatMap(({ field, rank, allowed, own, isGuess }) => {
        const { preferred = '', takesUnknownWords } = fields[field];
        const others = words.filter(word => !own.includes(word));
        const strange = others.filter(word => !allowed.includes(word));
        if (
          strange.length > (takesUnknownWords && !isGuess ? MOST_UNKNOWN_WORDS : 0) ||
          strange.some(dictionary.isKnown)
        )
          return [];
        const score =
          rank * SCORES.laterTitle +
          others.length * SCORES.qualifier +
          strange.length * SCORES.unknownWord +
          (words.includes(preferred) && !isGuess ? SCORES.preferred : 0);
        return { field, score, isGuess, hasUnknownWords: strange.length > 0 };
      });
  };

  const weigh = ({ title, samples }: TableColumn, column: number): Candidate<Field>[] =>
    matchesOf(title).flatMap(({ field, score, isGuess, hasUnknownWords }) => {
      const { fits = () => true } = fields[field];
      const isEmpty = samples.length === 0;
      if (!isEmpty && samples.filter(fits).length * 2 >= samples.length)
        return { column, field, score };
      if (isGuess || hasUnknownWords) return [];
      return { column, field, score: score + (isEmpty ? SCORES.empty : SCORES.misfit) };
    });

  return {
    wordsOf,
    isKnown: title => matchesOf(title).some(({ hasUnknownWords }) => !hasUnknownWords),
    candidatesOf: columns => columns.flatMap(weigh).sort((a, b) => b.score - a.score),
  };
};

/** The field of each column: what was chosen for it, else its likeliest one that no other column has. */
export const assignFields = <Field extends string>(
  columns: readonly TableColumn[],
  candidates: readonly Candidate<Field>[],
  chosen: Record<string, Field | null> = {},
): (Field | null)[] => {
  const fields = columns.map(({ key }) => (Object.hasOwn(chosen, key) ? chosen[key] : undefined));
  for (const { column, field } of candidates) {
    if (fields[column] === undefined && !fields.includes(field)) fields[column] = field;
  }
  return fields.map((field, index) => (field && fields.indexOf(field) === index ? field : null));
};

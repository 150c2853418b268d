import { plainWords } from '@haulnote/contract/core/plain-words.util';
import type { ImportField } from '@haulnote/contract/imports/import.schema';
import type { Entry, Known, Values } from './register.interface';

/** The fields that are joined from several cells, if the sheet has the `column`. */
const JOINED: { field: ImportField; column: ImportField; separator: string }[] = [
  { field: 'addressText', column: 'addressText', separator: ',' },
  { field: 'driverName', column: 'surname', separator: ' ' },
  { field: 'model', column: 'make', separator: ' ' },
];

/** An entry's values, where an empty postal code, surname or make takes nothing from the field that it is part of. */
export const withBlankPartsKept = ({ origin, values }: Entry, known: Known): Values => {
  const completed = { ...values };
  for (const { field, column, separator } of JOINED) {
    const [given, whole] = [values[field], known.said?.[field] ?? known.values[field]];
    if (!given || !whole || given === whole || !origin.source.columns[column]) continue;
    const partsOf = (text: string): string[] => text.split(separator).map(plainWords);
    const [some, all] = [partsOf(given), partsOf(whole)];
    if (some.length < all.length && some.every(part => all.includes(part)))
      completed[field] = whole;
  }
  return completed;
};

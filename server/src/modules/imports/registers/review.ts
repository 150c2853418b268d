import { fieldsOf } from '@haulnote/contract/core/edit.rule';
import type { ImportChoices, ImportField } from '@haulnote/contract/imports/import.schema';
import type { RegisterChange } from '@haulnote/contract/imports/register.schema';
import { digest } from '../../../core/access/secrets';
import type { Database } from '../../../core/database/database';
import type { Findings } from '../../intake';
import { withBlankPartsKept } from './blank-parts.rule';
import type { Pair } from './pair-up.rule';
import type { Entry, Known, Plan, Values } from './register.interface';
import type { Comparer } from './values.rule';

/** One import's comparison of its files with what the company has. */
export interface Review extends Comparer {
  db: Database;
  companyId: string;
  answers: ImportChoices['answers'];
  findings: Findings;
  changes: RegisterChange[];
}

/** Another spelling of these changes nothing that anyone sees. */
const SHOWN_IN_ONE_WAY: ImportField[] = ['taxId', 'phone', 'mobile'];

const labelOf = (values: Values): Pick<RegisterChange, 'name' | 'detail'> => ({
  name: values.driverName ?? values.vehiclePlate ?? values.siteName ?? values.customerName ?? '',
  detail: values.addressText ?? values.taxId ?? values.model ?? null,
});

/** Lists a change, and gives the operator's answer to its question, if there is one yet. */
const propose = (
  { answers, changes }: Review,
  known: Known,
  change: Pick<RegisterChange, 'question' | 'isTaken'> & { field: ImportField; to: string },
): boolean | undefined => {
  const { field, to, question } = change;
  const from = known.values[field] ?? null;
  const id = digest(JSON.stringify([known.stored.id, field, from, to, question]));
  const answer = question ? (answers[id] ?? answers[question]) : undefined;
  changes.push({
    ...change,
    ...labelOf(known.values),
    id,
    from,
    isTaken: answer ?? change.isTaken,
  });
  return answer;
};

/** `open` keeps the stored value and asks again next time. */
const mergeField = (
  review: Review,
  entry: Entry,
  known: Known,
  field: ImportField,
): 'take' | 'keep' | 'open' => {
  const [to = '', stored, said] = [entry.values[field], known.values[field], known.said?.[field]];
  const isRespelled = !SHOWN_IN_ONE_WAY.includes(field) && said === stored && to !== stored;
  if (!isRespelled && review.isSame(field, to, stored)) return 'keep';
  if (review.isSame(field, said, stored)) {
    propose(review, known, { field, to, question: null, isTaken: true });
    return 'take';
  }
  if (review.isSame(field, said, to)) {
    review.findings.warn('correction_kept', entry.origin, field);
    return 'keep';
  }
  const answer = propose(review, known, { field, to, question: 'conflict', isTaken: false });
  if (answer === undefined) return 'open';
  return answer ? 'take' : 'keep';
};

/** The field by which an entry only resembles its pair. In a likely pair, one that no sheet set is a conflict instead. */
const doubtedFieldOf = <Stored extends { id: string }>(
  review: Review,
  entry: Entry,
  { known, doubt }: Pair<Stored>,
): ImportField | undefined =>
  doubt &&
  review.differIn(doubt.field, entry.values, known.values) &&
  !(
    doubt.isLikely(known) &&
    !review.isSame(doubt.field, known.said?.[doubt.field], known.values[doubt.field])
  )
    ? doubt.field
    : undefined;

/** An entry is new, or changes those of its `fields` that the sheet has changed since it last listed it. */
export const planEntry = <Stored extends { id: string }, Given extends Entry>(
  review: Review,
  given: Given,
  pair: Pair<Stored> | undefined,
  fields: readonly ImportField[] = fieldsOf(given.values),
): Plan<Stored, Given> => {
  const asNew = { entry: given, changes: { ...given.values }, said: { ...given.values } };
  if (!pair) return asNew;
  const { known, doubt } = pair;
  const entry = { ...given, values: withBlankPartsKept(given, known) };
  const changes: Values = {};
  const said = { ...known.said, ...entry.values };

  const doubted = doubtedFieldOf(review, entry, pair);
  if (doubt && doubted && fields.includes(doubted)) {
    const [to = '', isTaken] = [entry.values[doubted], doubt.isLikely(known)];
    const answer = propose(review, known, { field: doubted, to, question: 'resembles', isTaken });
    if (!(answer ?? isTaken)) return asNew;
    changes[doubted] = to;
  }
  for (const field of fields.filter(each => entry.values[each] && !changes[each])) {
    const outcome = mergeField(review, entry, known, field);
    if (outcome === 'take') changes[field] = entry.values[field];
    if (outcome === 'open') said[field] = known.said?.[field];
  }
  return { entry, known, id: known.stored.id, changes, said };
};

/** A sheet neither changes nor brings back what a person has deactivated. */
export const planUnlessInactive = <Stored extends { id: string; active: boolean }>(
  review: Review,
  entry: Entry,
  pair: Pair<Stored> | undefined,
  namedIn: ImportField,
): Plan<Stored> => {
  if (!pair || pair.known.stored.active) return planEntry(review, entry, pair);
  const { known } = pair;
  review.findings.warn('entry_inactive', entry.origin, namedIn, known.values[namedIn]);
  return { entry, known, id: known.stored.id, changes: {}, said: known.said ?? {} };
};

import { ChangeQuestion } from '@haulnote/contract/imports/change.schema';
import type { Finding, StopAction, StopCounts } from '@haulnote/contract/imports/import.schema';
import type { RegisterReport } from '@haulnote/contract/imports/register.schema';
import { digest } from '../../../core/access/secrets';
import type { CommonReading } from '../reader/reader.interface';
import { MOST_CHANGES_SHOWN } from '../../intake';
import { reportFindings } from '../report';
import type { Plan, RegisterPlan } from './register.interface';
import type { Review } from './review';
import { isEmpty } from './values.rule';

const MOST_ENTRIES = 200;
const ACTIONS: StopAction[] = ['added', 'updated', 'kept'];

/** The warnings that name a row's value which the Control Tower does not take. */
const NOT_TAKEN =
  /^(pin_|email_dropped|cut_short|row_conflict|entry_inactive|one_customer|site_stays)|_left_out$/;

const actionOf = ({ known, changes }: Plan): StopAction => {
  if (!known) return 'added';
  return isEmpty(changes) ? 'kept' : 'updated';
};

const countActions = (plans: readonly Plan[]): StopCounts => {
  const counts = { added: 0, updated: 0, kept: 0 };
  for (const plan of plans) counts[actionOf(plan)]++;
  return counts;
};

/** A cell that could not be read is not called empty as well. */
const joinErrors = (ofReading: Finding[], ofReview: Finding[]): Finding[] => {
  const cellOf = ({ file, row, column }: Finding): string => JSON.stringify([file, row, column]);
  const unread = new Set(ofReading.map(cellOf));
  return [...ofReading, ...ofReview.filter(error => !unread.has(cellOf(error)))];
};

/** What the operator sees before and after an import. */
export const reportRegister = (
  reading: CommonReading,
  { findings, changes }: Review,
  { lists }: RegisterPlan,
): RegisterReport => {
  const errors = joinErrors(reading.errors, findings.errors);
  const warnings = [...reading.warnings, ...findings.warnings];
  const all = lists.flatMap(({ plans }) => plans);
  const counted = changes.filter(({ question, isTaken }) => isTaken || question !== 'resembles');
  const asking = (question: string | null) =>
    changes.filter(change => change.question === question);
  return {
    isReady: errors.length === 0,
    ...countActions(all),
    fingerprint: digest(
      JSON.stringify([
        all.map(({ id }) => id),
        changes.map(({ id, isTaken }) => id + isTaken),
        warnings.length,
      ]),
    ),
    changeCount: counted.length,
    declinedCount: counted.filter(({ isTaken }) => !isTaken).length,
    unchangeableCount: warnings.filter(({ problem }) => NOT_TAKEN.test(problem)).length,
    questionCounts: Object.fromEntries(
      ChangeQuestion.options.map(question => [question, asking(question).length]),
    ),
    changes: [...ChangeQuestion.options, null].flatMap(asking).slice(0, MOST_CHANGES_SHOWN),
    ...reportFindings(errors, warnings),
    layouts: reading.layouts,
    lists: lists
      .filter(({ plans }) => plans.length > 0)
      .map(({ kind, plans }) => ({
        kind,
        ...countActions(plans),
        entries: ACTIONS.flatMap(action => plans.filter(plan => actionOf(plan) === action))
          .slice(0, MOST_ENTRIES)
          .map(plan => ({
            action: actionOf(plan),
            values: { ...plan.known?.values, ...plan.changes },
          })),
      })),
  };
};

import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import { findProblems, type Problems } from '../core/problem';
import { requiredText, text } from '../core/value.schema';
import { DEVIATION_KINDS, type DeviationKind, type Severity } from './deviation.schema';

interface Handling {
  severity: Severity;
  /** Where people, goods, money or the law are at stake, the office says what it did. */
  needsComment: boolean;
}

/** Urgent: a driver needs help. High: acting now can save a delivery. Normal: to be checked today. */
const HANDLING: Record<DeviationKind, Handling> = {
  breakdown: { severity: 'urgent', needsComment: true },
  accident: { severity: 'urgent', needsComment: true },
  theft: { severity: 'urgent', needsComment: true },

  inspection: { severity: 'high', needsComment: false },
  closed_road: { severity: 'high', needsComment: false },
  window_at_risk: { severity: 'high', needsComment: false },
  window_missed: { severity: 'high', needsComment: false },
  long_wait: { severity: 'high', needsComment: false },
  late_start: { severity: 'high', needsComment: false },
  not_loaded: { severity: 'high', needsComment: true },
  driving_breach: { severity: 'high', needsComment: true },
  possible_breach: { severity: 'high', needsComment: false },
  refused: { severity: 'high', needsComment: true },
  acceptance_declined: { severity: 'high', needsComment: true },
  acceptance_failed: { severity: 'normal', needsComment: true },
  acceptance_expired: { severity: 'normal', needsComment: true },

  partial: { severity: 'normal', needsComment: true },
  expense_over_limit: { severity: 'normal', needsComment: true },
  after_removal: { severity: 'normal', needsComment: true },
  unseen_edit: { severity: 'normal', needsComment: true },
  goods_difference: { severity: 'normal', needsComment: true },
  stub_not_returned: { severity: 'normal', needsComment: true },
  silence: { severity: 'normal', needsComment: false },
  far_from_pin: { severity: 'normal', needsComment: false },
  attempted: { severity: 'normal', needsComment: false },
  handed_back: { severity: 'normal', needsComment: false },
  unseen_stop: { severity: 'normal', needsComment: false },
  duplicate_note: { severity: 'normal', needsComment: false },
  after_cancellation: { severity: 'normal', needsComment: false },
  after_reassignment: { severity: 'normal', needsComment: false },
  no_final_reading: { severity: 'normal', needsComment: false },
  start_postponed: { severity: 'normal', needsComment: false },

  no_location: { severity: 'low', needsComment: false },
  wrong_clock: { severity: 'low', needsComment: false },
};

/** A silence that is explained ranks low, whatever its kind's severity. */
export const kindsOfSeverity = (severity: Severity): DeviationKind[] =>
  DEVIATION_KINDS.filter(kind => HANDLING[kind].severity === severity);

export const needsComment = ({ kind }: { kind: DeviationKind }): boolean =>
  HANDLING[kind].needsComment;

export const checkComment = (values: { comment: string }, isNeeded: boolean): Problems =>
  findProblems(v.object({ comment: (isNeeded ? requiredText : text)(LIMITS.freeText) }), values);

import type { OrUnknown } from '@haulnote/contract/core/unknown-value';
import type { ReviewStatus } from '@haulnote/contract/expenses/expense.schema';
import type { Activity } from '@haulnote/contract/journey/logbook.rule';
import type { Tone } from './palette';

export const acceptanceTones = {
  queued: 'unsent',
  sent: 'action',
  accepted: 'done',
  declined: 'failed',
  expired: 'occurrence',
  failed: 'failed',
  unavailable: 'occurrence',
  withheld: 'neutral',
  unknown: 'neutral',
} as const satisfies Record<string, Tone>;

/** Lists, pills and map pins share these. */
export const statusTones = {
  available: 'neutral',
  start_postponed: 'occurrence',
  in_progress: 'action',
  finished: 'done',
  cancelled: 'failed',
  pending: 'action',
  attempted: 'unsent',
  late_note: 'occurrence',
  delivered: 'done',
  partial: 'occurrence',
  refused: 'failed',
  unknown: 'neutral',
} as const satisfies Record<string, Tone>;

export const reviewTones: Record<OrUnknown<ReviewStatus>, Tone> = {
  pending: 'neutral',
  approved: 'done',
  rejected: 'failed',
  unknown: 'neutral',
};

export const activityTones: Record<Activity, Tone> = {
  driving: 'action',
  working: 'neutral',
  resting: 'done',
};

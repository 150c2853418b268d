export const DEVIATION_KINDS = [
  'far_from_pin',
  'expense_over_limit',
  'silence',
  'no_location',
  'acceptance_declined',
  'wrong_clock',
  'after_cancellation',
  'after_reassignment',
  'after_removal',
  'duplicate_note',
  'refused',
  'partial',
  'attempted',
  'handed_back',
  'unseen_stop',
  'driving_breach',
] as const;
export type DeviationKind = (typeof DEVIATION_KINDS)[number];

/** The kind of record that a deviation is about. */
export const DEVIATION_SUBJECTS = [
  'start',
  'end',
  'note',
  'journey_event',
  'expense',
  'hand_back',
  'stop',
  'gap',
] as const;
export type DeviationSubject = (typeof DEVIATION_SUBJECTS)[number];

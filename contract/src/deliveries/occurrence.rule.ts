import {
  OCCURRENCE_GROUPS,
  type OccurrenceGroup,
  type OccurrenceType,
  type Outcome,
} from './note.schema';

export const fitsOutcome = (
  { outcomes }: Pick<OccurrenceType, 'outcomes'>,
  outcome: Outcome,
): boolean => outcomes?.includes(outcome) ?? true;

/** The occurrences to offer under an outcome, by group. An empty group is left out. */
export const occurrencesFor = (
  occurrences: readonly OccurrenceType[],
  outcome: Outcome,
): { group: OccurrenceGroup; occurrences: OccurrenceType[] }[] =>
  OCCURRENCE_GROUPS.map(group => ({
    group,
    occurrences: occurrences.filter(
      each => (each.group ?? 'other') === group && fitsOutcome(each, outcome),
    ),
  })).filter(offered => offered.occurrences.length > 0);

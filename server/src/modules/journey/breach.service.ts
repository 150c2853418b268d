import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { JudgedBreach } from '@haulnote/contract/journey/breach.rule';
import type { DrivingPreset } from '@haulnote/contract/journey/driving-presets';
import { sql, type Selectable, type UpdateObject } from 'kysely';
import { isAnyOf } from '../../core/database/database';
import type { DeviationsTable, Tables } from '../../core/database/tables';
import type { CompanyTransaction } from '../../core/transaction';
import { raiseDeviation } from '../deviations';

/** What a driver's logbook now shows. Times are milliseconds since the epoch. */
export interface Findings {
  driverId: string;
  tripIds: string[];
  preset: DrivingPreset;
  breaches: JudgedBreach[];
  /** What ended before this was settled earlier, and is left alone. */
  since: number;
  /** A breach that begins after this is not raised yet. */
  provenUntil: number;
}

type Verdict = Pick<Selectable<DeviationsTable>, 'kind' | 'figure' | 'context' | 'occurredAt'>;

type Raised = Verdict & Pick<Selectable<DeviationsTable>, 'closedBy'>;

const verdictOn = ({ rule, limitMinutes, minutes, at, missing }: JudgedBreach): Verdict => ({
  kind: missing ? 'possible_breach' : 'driving_breach',
  figure: String(minutes),
  context: { rule, limitMinutes, ...missing },
  occurredAt: new Date(at).toISOString(),
});

const isUnder = ({ context }: Raised, limit: DrivingPreset['limits'][number]): boolean =>
  limit.rule === context.rule && limit.limitMinutes === context.limitMinutes;

// A late event can move a breach, so it is known by the count that it falls in.
const isAbout = (deviation: Raised, breach: JudgedBreach): boolean => {
  const at = Date.parse(deviation.occurredAt);
  return isUnder(deviation, breach) && breach.since <= at && at < breach.until;
};

/** Whoever closed a possible breach has not dealt with a certain one, so that is raised anew. */
const isOvertaken = (deviation: Raised, breaches: readonly JudgedBreach[]): boolean =>
  deviation.kind === 'possible_breach' &&
  deviation.closedBy !== null &&
  breaches.some(breach => !breach.missing && isAbout(deviation, breach));

/** Withdrawing and restoring never touch an operator's own closing. */
const revisionOf = (
  deviation: Raised,
  breach: JudgedBreach | undefined,
  { preset, since }: Findings,
): UpdateObject<Tables, 'deviations'> | null => {
  const { disproved, ...context } = deviation.context;
  const at = Date.parse(deviation.occurredAt);
  if (breach) {
    const verdict = verdictOn(breach);
    const isSameTime = Number(deviation.figure) === breach.minutes && at === breach.at;
    if (isSameTime && isDeepStrictEqual(deviation.context, verdict.context)) return null;
    return {
      ...verdict,
      context: JSON.stringify(verdict.context),
      closedAt: sql`case when closed_by is not null then closed_at end`,
    };
  }
  if (disproved || at < since) return null;
  // One raised under the company's earlier rules is not these rules' to disprove.
  if (!preset.limits.some(limit => isUnder(deviation, limit))) return null;
  return {
    context: JSON.stringify({ ...context, disproved: true }),
    closedAt: sql`coalesce(closed_at, now())`,
  };
};

/** Makes the driver's deviations say what their logbook does: one for each breach, and no other. */
export const reconcileBreaches = async (
  tx: CompanyTransaction,
  findings: Findings,
): Promise<void> => {
  const { driverId, tripIds, since, provenUntil } = findings;
  const raised = await tx.db
    .selectFrom('deviations')
    .select(['id', 'tripId', 'kind', 'figure', 'context', 'occurredAt', 'closedBy'])
    .where(isAnyOf('tripId', tripIds))
    .where('driverId', '=', driverId)
    .where('kind', 'in', ['driving_breach', 'possible_breach'])
    .orderBy(sql`context->'disproved' is not null`)
    .orderBy('occurredAt')
    .execute();
  const unraised = new Set(findings.breaches);

  for (const deviation of raised) {
    if (isOvertaken(deviation, findings.breaches)) continue;
    const breach = [...unraised].find(found => isAbout(deviation, found));
    if (breach) unraised.delete(breach);
    const revision = revisionOf(deviation, breach, findings);
    if (!revision) continue;
    await tx.db.updateTable('deviations').set(revision).where('id', '=', deviation.id).execute();
    tx.record({ type: 'deviation.revised', subjectId: deviation.id, tripId: deviation.tripId });
  }

  for (const breach of unraised) {
    if (breach.until < since || breach.at >= provenUntil) continue;
    await raiseDeviation(tx, {
      ...verdictOn(breach),
      tripId: breach.tripId,
      driverId,
      subject: 'journey_event',
      // One event can begin breaches of several rules, so its own id would not do.
      subjectId: randomUUID(),
    });
  }
};

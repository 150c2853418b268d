import { randomUUID } from 'node:crypto';
import type { Breach } from '@haulnote/contract/journey/driving-clock.rule';
import type { DrivingPreset } from '@haulnote/contract/journey/driving-presets';
import { sql } from 'kysely';
import { isAnyOf } from '../../core/database/database';
import type { CompanyWork } from '../../core/work';
import { raiseDeviation } from '../../shared/deviations.service';

/** What a driver's logbook now shows. Times are milliseconds since the epoch. */
export interface Findings {
  driverId: string;
  tripIds: string[];
  preset: DrivingPreset;
  breaches: Breach[];
  /** What ended before this was settled earlier, and is left alone. */
  since: number;
  /** A breach that begins after this is not raised yet. */
  provenUntil: number;
}

/** Makes the driver's deviations say what their logbook does: one for each breach, and no other. */
export const reconcileBreaches = async (
  work: CompanyWork,
  { driverId, tripIds, preset, breaches, since, provenUntil }: Findings,
): Promise<void> => {
  const raised = await work.db
    .selectFrom('deviations')
    .select(['id', 'tripId', 'figure', 'context', 'occurredAt'])
    .where(isAnyOf('tripId', tripIds))
    .where('driverId', '=', driverId)
    .where('kind', '=', 'driving_breach')
    .where(sql<boolean>`context->'disproved' is null`)
    .orderBy('occurredAt')
    .execute();
  const unraised = new Set(breaches);

  for (const { id, tripId, figure, context, occurredAt } of raised) {
    const at = Date.parse(occurredAt);
    const isSameLimit = ({ rule, limitMinutes }: DrivingPreset['limits'][number]): boolean =>
      rule === context.rule && limitMinutes === context.limitMinutes;
    // A late event can move a breach, so it is known by the count that it falls in.
    const breach = [...unraised].find(
      found => isSameLimit(found) && found.since <= at && at < found.until,
    );
    const deviation = work.db.updateTable('deviations').where('id', '=', id);
    if (breach) {
      unraised.delete(breach);
      if (Number(figure) === breach.minutes && at === breach.at) continue;
      await deviation
        .set({ figure: String(breach.minutes), occurredAt: new Date(breach.at).toISOString() })
        .execute();
    } else {
      // One raised under the company's earlier rules is not these rules' to disprove.
      if (at < since || !preset.limits.some(isSameLimit)) continue;
      await deviation
        .set({
          context: JSON.stringify({ ...context, disproved: true }),
          closedAt: sql`coalesce(closed_at, now())`,
        })
        .execute();
    }
    work.announce('deviations', `trip:${tripId}`);
  }

  for (const { tripId, rule, limitMinutes, minutes, at, until } of unraised) {
    if (until < since || at >= provenUntil) continue;
    await raiseDeviation(work, {
      kind: 'driving_breach',
      tripId,
      driverId,
      subject: 'journey_event',
      // One event can begin breaches of several rules, so its own id would not do.
      subjectId: randomUUID(),
      occurredAt: new Date(at).toISOString(),
      figure: minutes,
      context: { rule, limitMinutes },
    });
  }
};

import type {
  NewProblemReport,
  ProblemType,
} from '@haulnote/contract/problems/problem-report.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { sql } from 'kysely';
import type { Answer } from '../../shared/write-once.service';
import {
  acknowledgeRecord,
  flagRecord,
  lockDriverTrip,
  type DriverRecord,
  type DriverTransaction,
} from '../driver-records';

/** These leave the office with work to do after the driver has gone on. */
const LEFT_TO_THE_OFFICE: readonly ProblemType[] = ['accident', 'theft'];

const endProblem = async (
  tx: DriverTransaction,
  { tripId, type: kind, at }: NewProblemReport,
): Promise<void> => {
  const ended = await tx.db
    .updateTable('deviations')
    .set({
      context: sql`context || ${JSON.stringify({ endedAt: at })}::jsonb`,
      closedAt: LEFT_TO_THE_OFFICE.includes(kind) ? undefined : sql`coalesce(closed_at, now())`,
    })
    .where(eb => eb.and({ tripId, kind, driverId: tx.actor.id }))
    .where(sql`context ->> 'endedAt'`, 'is', null)
    .returning('id')
    .execute();
  for (const { id } of ended)
    tx.record({ type: 'deviation.revised', subjectId: id, tripId, after: { kind } });
};

/** A report overtakes its trip's start, and is raised even if the trip was cancelled or given away. */
export const recordProblemReport = async (
  tx: DriverTransaction,
  report: NewProblemReport,
): Promise<Answer<Receipt>> => {
  const { id, at, lat, lng } = report;
  const trip = await lockDriverTrip(tx, report.tripId);
  const flag = trip.lateFlag;
  await tx.db
    .insertInto('problemReports')
    .values({ ...report, companyId: tx.companyId, driverId: tx.actor.id, flag })
    .execute();
  const record: DriverRecord = {
    id,
    subject: 'problem_report',
    trip,
    at,
    flag,
    context: { lat, lng },
  };
  await (report.isOver ? endProblem(tx, report) : flagRecord(tx, record, report.type));
  return acknowledgeRecord(tx, record);
};

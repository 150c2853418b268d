import { checkAmount } from '@haulnote/contract/expenses/expense.rule';
import type { NewAdvance } from '@haulnote/contract/settlement/settlement.route';
import { conflict, notFound, refuseProblems } from '../../core/http/api-error';
import type { Work } from '../../core/work';
import { audit } from '../../shared/audit.service';
import { lockTrip } from '../../shared/trips/lock-trip.service';

const loadAdvance = (
  { db, companyId }: Work,
  id: string,
): Promise<{ tripId: string; driver: string; amount: string; note: string | null }> =>
  db
    .selectFrom('advances')
    .innerJoin('accounts', 'accounts.id', 'advances.driverId')
    .select(['tripId', 'name as driver', 'amount', 'note'])
    .where('advances.id', '=', id)
    .where('advances.companyId', '=', companyId)
    .executeTakeFirstOrThrow(notFound);

export const recordAdvance = async (
  work: Work,
  tripId: string,
  advance: NewAdvance,
): Promise<void> => {
  const { db, companyId, actor } = work;
  const trip = await lockTrip(work, tripId);
  refuseProblems(checkAmount(advance.amount));
  if (trip.driverId !== advance.driverId)
    throw conflict('driver_changed', 'This trip is not assigned to that driver.');

  const currency = db.selectFrom('companies').select('currency').where('id', '=', companyId);
  await db
    .insertInto('advances')
    .values({ ...advance, companyId, tripId, currency, createdBy: actor.id })
    .execute();
  const { tripId: _, ...after } = await loadAdvance(work, advance.id);
  await audit(work, {
    action: 'advance.created',
    subjectId: advance.id,
    subjectLabel: trip.code,
    after,
  });
  work.touchTrip(tripId);
};

export const eraseAdvance = async (work: Work, id: string): Promise<void> => {
  const { tripId, ...before } = await loadAdvance(work, id);
  const trip = await lockTrip(work, tripId);
  await work.db
    .deleteFrom('advances')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  await audit(work, {
    action: 'advance.removed',
    subjectId: id,
    subjectLabel: trip.code,
    before,
    after: { driver: null, amount: null, note: null },
  });
  work.touchTrip(tripId);
};

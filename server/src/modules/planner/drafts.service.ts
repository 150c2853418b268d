import { isSameDraft } from '@haulnote/contract/planner/draft.rule';
import type { DraftEdit } from '@haulnote/contract/planner/planner.schema';
import { isAnyOf } from '../../core/database/database';
import { insertMany } from '../../core/database/insert-many';
import { ApiError, onViolation } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { loadGoodsCounter, refuseTooManyGoods } from '../../shared/trip-size.service';
import { checkAssignment } from '../trips';
import { loadDayPlan } from './day-plan.query';
import { lockPlan } from './lock-plan.service';
import { HAS_LATE_NOTE, IS_WAITING } from './stops-to-plan.query';

interface WaitingStop {
  revision: number;
  /** Null while it is on no draft. */
  draftedRevision: number | null;
  hasLateNote: boolean;
}

export const planChanged = (): ApiError => new ApiError('plan_changed');

export const refuseRepeatedVehicle = (entries: readonly { vehicleId: string }[]): void => {
  if (new Set(entries.map(({ vehicleId }) => vehicleId)).size < entries.length)
    throw new ApiError('bad_request', { message: 'A vehicle is named twice.' });
};

/** Locks those of the stops that still wait to be planned, and gives them by their ids. */
export const lockWaitingStops = async (
  { db, companyId }: Transaction,
  stops: readonly { id: string }[],
): Promise<Map<string, WaitingStop>> => {
  const waiting = await db
    .selectFrom('deliveries')
    .leftJoin('draftStops', 'draftStops.deliveryId', 'deliveries.id')
    .select(['id', 'shownRevision as revision', 'draftedRevision', HAS_LATE_NOTE.as('hasLateNote')])
    .where('deliveries.companyId', '=', companyId)
    .where(
      isAnyOf(
        'id',
        stops.map(({ id }) => id),
      ),
    )
    .where(IS_WAITING)
    .orderBy('id')
    .forNoKeyUpdate('deliveries')
    .execute();
  return new Map(waiting.map(stop => [stop.id, stop]));
};

export const deleteDrafts = async (
  { db, companyId }: Transaction,
  day: string,
  drafts: readonly { vehicleId: string }[],
): Promise<void> => {
  await db
    .deleteFrom('draftTrips')
    .where(eb => eb.and({ companyId, day }))
    .where(
      isAnyOf(
        'vehicleId',
        drafts.map(({ vehicleId }) => vehicleId),
      ),
    )
    .execute();
};

/** Leaves out the edits that are already made, and refuses any that would undo a colleague's unseen. */
const outstandingEdits = async (
  tx: Transaction,
  day: string,
  edits: DraftEdit[],
): Promise<DraftEdit[]> => {
  const { vehicles } = await loadDayPlan(tx.db, tx.companyId, day);
  const draftOf = new Map(vehicles.map(({ id, draft }) => [id, draft]));
  return edits.filter(({ vehicleId, from, to }) => {
    const stored = draftOf.get(vehicleId);
    if (stored && isSameDraft(stored, to)) return false;
    if (stored && isSameDraft(stored, from)) return true;
    throw planChanged();
  });
};

/** A draft whose stops have grown past the limit can still give some up. */
const refuseOverfullDrafts = async ({ db }: Transaction, edits: DraftEdit[]): Promise<void> => {
  const gaining = edits
    .filter(({ from, to }) => to.stops.some(({ id }) => from.stops.every(held => held.id !== id)))
    .map(({ to }) => to.stops.map(({ id }) => id));
  refuseTooManyGoods(gaining.map(await loadGoodsCounter(db, gaining.flat())));
};

export const changeDrafts = async (
  tx: Transaction,
  { day, edits: asked }: { day: string; edits: DraftEdit[] },
): Promise<void> => {
  const { db, companyId } = tx;
  refuseRepeatedVehicle(asked);
  await lockPlan(tx);
  const waiting = await lockWaitingStops(
    tx,
    asked.flatMap(({ from, to }) => [...from.stops, ...to.stops]),
  );
  const edits = await outstandingEdits(tx, day, asked);
  if (edits.length === 0) return;
  for (const { vehicleId, from, to } of edits)
    if (to.driverId !== from.driverId)
      await checkAssignment(tx, { vehicleId, driverId: to.driverId });

  const drafts = edits.map(({ vehicleId, to: { stops, ...draft } }) => ({
    companyId,
    day,
    vehicleId,
    ...draft,
  }));
  const stops = edits.flatMap(({ vehicleId, to }) =>
    to.stops.map(({ id: deliveryId, isLocked }, position) => {
      const stop = waiting.get(deliveryId);
      if (!stop) throw planChanged();
      if (stop.hasLateNote && stop.draftedRevision === null) throw new ApiError('late_note_unseen');
      const draftedRevision = stop.draftedRevision ?? stop.revision;
      return { deliveryId, companyId, day, vehicleId, position, isLocked, draftedRevision };
    }),
  );

  await refuseOverfullDrafts(tx, edits);
  await deleteDrafts(tx, day, edits);
  await insertMany(db, 'draftTrips', drafts).execute();
  if (stops.length > 0)
    await insertMany(db, 'draftStops', stops)
      .execute()
      .catch(onViolation({ draft_stops_taken: planChanged }));
};

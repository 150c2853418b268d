import { randomUUID } from 'node:crypto';
import { expectedCountsOf, isSameCount } from '@haulnote/contract/closing/bring-back.rule';
import { countsOf, isDifferent, receivedOf } from '@haulnote/contract/closing/closing.rule';
import type { ClosingLine, NewCheckIns } from '@haulnote/contract/closing/closing.schema';
import { insertMany } from '../../core/database/insert-many';
import type { Transaction } from '../../core/transaction';
import { closeRecountedDeviation, raiseDeviation } from '../deviations';
import type { LockedTrip } from '../trips';
import { closingChanged, lockClosing } from './lock-closing.service';
import { passOnCount } from './next-stop.service';

interface Counted {
  line: ClosingLine;
  received: string[];
}

/** A trip that was cancelled before anybody's start arrived may have no driver, yet have a note. */
const findDriverId = async (
  { db }: Transaction,
  trip: LockedTrip,
  { noteId }: ClosingLine,
): Promise<string> => {
  const note = db.selectFrom('deliveryNotes').select('driverId').where('id', '=', noteId);
  return trip.driverId ?? (await note.executeTakeFirstOrThrow()).driverId;
};

/** A new count takes the place of the earlier one's deviation. */
const flagDifference = async (
  tx: Transaction,
  trip: LockedTrip,
  { line, received }: Counted,
  comment: string | null,
): Promise<void> => {
  await closeRecountedDeviation(tx, { tripId: trip.id, lineKey: line.key }, comment);

  const counts = countsOf(line, received).filter(isDifferent);
  if (counts.length === 0) return;
  await raiseDeviation(tx, {
    kind: line.kind === 'stub' ? 'stub_not_returned' : 'goods_difference',
    tripId: trip.id,
    driverId: await findDriverId(tx, trip, line),
    deliveryId: line.stopId,
    subject: 'stop',
    subjectId: randomUUID(),
    occurredAt: new Date().toISOString(),
    context: { lineKey: line.key, invoiceNumber: line.invoice.number, counts, comment },
  });
};

/** Records all of these counts, or none. A repeat changes nothing. */
export const recordCheckIns = async (
  tx: Transaction,
  tripId: string,
  { lines: asked, comment }: NewCheckIns,
): Promise<void> => {
  const { db, companyId, actor } = tx;
  const { trip, lineOf } = await lockClosing(tx, tripId, asked);
  const counted = asked.flatMap(({ key, from, to }): Counted[] => {
    const line = lineOf(key);
    if (isSameCount(receivedOf(line), to)) return [];
    if (!isSameCount(receivedOf(line), from) || to.length !== expectedCountsOf(line).length)
      throw closingChanged();
    return [{ line, received: to }];
  });
  if (counted.length === 0) return;

  const rows = counted.map(({ line, received }) => ({
    companyId,
    tripId,
    deliveryId: line.stopId,
    invoiceId: line.invoice.id,
    noteId: line.noteId,
    kind: line.kind,
    expected: expectedCountsOf(line),
    received,
    comment: comment || null,
    createdBy: actor.id,
  }));
  await insertMany(db, 'checkIns', rows).execute();
  for (const { line, received } of counted) {
    if (isSameCount(receivedOf(line) ?? expectedCountsOf(line), received)) continue;
    await flagDifference(tx, trip, { line, received }, comment);
    await passOnCount(tx, line, received);
  }

  const lines = counted.map(({ line }) => line);
  const numbersOf = (kind: ClosingLine['kind']): string | null =>
    lines
      .flatMap(line => (line.kind === kind ? line.invoice.number || line.customerName : []))
      .join(', ') || null;
  tx.record({
    type: lines.some(receivedOf) ? 'check_in.corrected' : 'check_in.created',
    subjectId: tripId,
    subjectLabel: trip.code,
    tripId,
    after: {
      returnedGoods: numbersOf('goods'),
      stubs: numbersOf('stub'),
      comment: comment || null,
    },
  });
};

import { invoiceToRedeliver } from '@haulnote/contract/closing/bring-back.rule';
import { receivedOf } from '@haulnote/contract/closing/closing.rule';
import type { ClosingLine, NewDecision } from '@haulnote/contract/closing/closing.schema';
import { insertMany } from '../../core/database/insert-many';
import type { Transaction } from '../../core/transaction';
import { closingChanged, lockClosing } from './lock-closing.service';
import {
  keepOnDroppedStops,
  sendOutAgain,
  sendWholeStopsAgain,
  withdrawFromNextStops,
} from './next-stop.service';

const VERBS = { out_again: 'sent_again', to_shipper: 'sent_back' } as const;

const hasGoods = (line: ClosingLine): boolean =>
  line.kind === 'goods' && invoiceToRedeliver(line, receivedOf(line)) !== null;

/** Sends all of these invoices on their way, or none. A repeat changes nothing. */
export const recordDecision = async (
  tx: Transaction,
  tripId: string,
  { lines: asked, to }: NewDecision,
): Promise<void> => {
  const { db, companyId, actor } = tx;
  const { trip, lineOf } = await lockClosing(tx, tripId, asked);
  const lines = asked.flatMap(({ key, from }) => {
    const line = lineOf(key);
    if (line.destination === to) return [];
    if (line.destination !== from || line.nextStop?.hasLeft || (to && !hasGoods(line)))
      throw closingChanged();
    return line;
  });
  if (lines.length === 0) return;

  if (to === 'out_again') await sendOutAgain(tx, tripId, lines);
  else
    await withdrawFromNextStops(
      tx,
      lines.filter(({ destination }) => destination === 'out_again'),
    );
  if (to === 'to_shipper') await keepOnDroppedStops(tx, lines);
  const nextStopIdOf = await sendWholeStopsAgain(tx, to === 'out_again' ? lines : []);

  const rows = lines.map(({ stopId, invoice }) => ({
    companyId,
    tripId,
    deliveryId: stopId,
    invoiceId: invoice.id,
    destination: to,
    nextDeliveryId: nextStopIdOf.get(stopId) ?? null,
    createdBy: actor.id,
  }));
  await insertMany(db, 'returnDecisions', rows).execute();
  for (const { stopId, invoice, customerName } of lines)
    tx.record({
      type: `return.${to ? VERBS[to] : 'reopened'}`,
      subjectId: invoice.id,
      subjectLabel: invoice.number || customerName,
      tripId,
      stopIds: [stopId],
      after: { trip: trip.code, customer: customerName },
    });
};

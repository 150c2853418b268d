import { NOWHERE } from '@haulnote/contract/core/place.util';
import { editBetween, type Edit } from '@haulnote/contract/planning/edit.rule';
import { planOfStop } from '@haulnote/contract/planning/stop.rule';
import type { StopPlan } from '@haulnote/contract/planning/stop.schema';
import { toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import { NOW } from '../../core/database/database';
import type { Transaction } from '../../core/transaction';
import { rememberPins } from '../address-book';
import { audit, type AuditValues } from '../audit';
import { ensureCustomers, insertDeliveries } from '../stops';
import { lockTrip } from '../trips';
import { replaceInvoices } from './invoice-edit.service';
import { lockStop } from './lock-stops.service';
import { refuseClashes, refuseResolved } from './refusals';
import { claimSequence } from './stop-order.service';
import { loadStop } from './stop.query';

const invoiceLinesOf = (plan?: StopPlan): string[] =>
  (plan?.invoices ?? []).flatMap(({ number, totalValue, issuedAt, accessKey, items }) =>
    [
      [totalValue, issuedAt, accessKey],
      ...items.map(({ quantity, unit, description }) => [quantity, unit, description]),
    ].map(parts => `${number}: ${parts.filter(Boolean).join(' ')}`),
  );

/** Of the invoices, only the lines that the other plan lacks. */
const readablePlan = (plan: StopPlan, other?: StopPlan): AuditValues => {
  const shared = new Set(invoiceLinesOf(other));
  const lines = other
    ? invoiceLinesOf(plan).filter(line => !shared.has(line))
    : plan.invoices.map(({ number }) => number);
  return {
    customer: plan.customer.name,
    address: plan.addressText,
    pin: toTypedPin(plan.pin) || null,
    invoices: lines.join('; ') || null,
  };
};

export const appendStop = async (
  tx: Transaction,
  tripId: string,
  plan: StopPlan,
): Promise<{ id: string }> => {
  const trip = await lockTrip(tx, tripId);
  const sequence = await claimSequence(tx, trip, 1);
  const [id] = (await insertDeliveries(tx, [
    { ...plan, ...(plan.pin ?? NOWHERE), invoices: [], tripId, sequence },
  ])) as [string];
  await replaceInvoices(tx, id, [], plan.invoices);
  await audit(tx, {
    action: 'stop.created',
    subjectId: id,
    subjectLabel: plan.customer.name,
    after: { trip: trip.code, ...readablePlan(plan) },
  });
  return { id };
};

export const changeStop = async (
  tx: Transaction,
  id: string,
  edit: Edit<StopPlan>,
): Promise<void> => {
  const stop = await lockStop(tx, id);
  refuseResolved(stop);
  const stored = planOfStop(await loadStop(tx.db, tx.companyId, id));
  refuseClashes(stored, edit);
  const next = { ...stored, ...edit.to };
  const { to: changes } = editBetween(stored, next);
  if (Object.keys(changes).length === 0) return;

  const [customerId] = changes.customer
    ? (await ensureCustomers(tx, [changes.customer])).values()
    : [];
  if (changes.invoices) await replaceInvoices(tx, id, stored.invoices, changes.invoices);
  await tx.db
    .updateTable('deliveries')
    .set({
      customerId,
      addressText: next.addressText,
      ...(next.pin ?? NOWHERE),
      editedAt: (changes.invoices ?? changes.customer) && NOW,
    })
    .where('id', '=', id)
    .execute();
  if (changes.pin) await rememberPins(tx, [id]);
  await audit(tx, {
    action: 'stop.updated',
    subjectId: id,
    subjectLabel: next.customer.name,
    before: readablePlan(stored, next),
    after: readablePlan(next, stored),
  });
  if (stop.trip) tx.touchTrip(stop.trip.id);
  else tx.announce('returned-stops');
};

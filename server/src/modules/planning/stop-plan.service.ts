import { NOWHERE } from '@haulnote/contract/core/place.util';
import { editBetween, type Edit } from '@haulnote/contract/planning/edit.rule';
import { planOfStop } from '@haulnote/contract/planning/stop.rule';
import type { StopPlan } from '@haulnote/contract/planning/stop.schema';
import { toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import { NOW } from '../../core/database/database';
import type { Work } from '../../core/work';
import { audit, type AuditValues } from '../../shared/audit.service';
import { rememberPins } from '../../shared/trips/known-pins.service';
import { lockTrip } from '../../shared/trips/lock-trip.service';
import { ensureCustomers, insertDeliveries } from '../../shared/trips/plan.service';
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
  work: Work,
  tripId: string,
  plan: StopPlan,
): Promise<{ id: string }> => {
  const trip = await lockTrip(work, tripId);
  const sequence = await claimSequence(work, trip, 1);
  const [id] = (await insertDeliveries(work, [
    { ...plan, ...(plan.pin ?? NOWHERE), invoices: [], tripId, sequence },
  ])) as [string];
  await replaceInvoices(work, id, [], plan.invoices);
  await audit(work, {
    action: 'stop.created',
    subjectId: id,
    subjectLabel: plan.customer.name,
    after: { trip: trip.code, ...readablePlan(plan) },
  });
  return { id };
};

export const changeStop = async (work: Work, id: string, edit: Edit<StopPlan>): Promise<void> => {
  const stop = await lockStop(work, id);
  refuseResolved(stop);
  const stored = planOfStop(await loadStop(work.db, work.companyId, id));
  refuseClashes(stored, edit);
  const next = { ...stored, ...edit.to };
  const { to: changes } = editBetween(stored, next);
  if (Object.keys(changes).length === 0) return;

  const [customerId] = changes.customer
    ? (await ensureCustomers(work, [changes.customer])).values()
    : [];
  if (changes.invoices) await replaceInvoices(work, id, stored.invoices, changes.invoices);
  await work.db
    .updateTable('deliveries')
    .set({
      customerId,
      addressText: next.addressText,
      ...(next.pin ?? NOWHERE),
      editedAt: (changes.invoices ?? changes.customer) && NOW,
    })
    .where('id', '=', id)
    .execute();
  if (changes.pin) await rememberPins(work, [id]);
  await audit(work, {
    action: 'stop.updated',
    subjectId: id,
    subjectLabel: next.customer.name,
    before: readablePlan(stored, next),
    after: readablePlan(next, stored),
  });
  if (stop.trip) work.touchTrip(stop.trip.id);
  else work.announce('returned-stops');
};

import type { Edit } from '@haulnote/contract/core/edit.rule';
import { withInvoicesMerged } from '@haulnote/contract/planning/invoice-merge.rule';
import type { WithReason } from '@haulnote/contract/planning/stop.route';
import { planOfStop } from '@haulnote/contract/planning/stop.rule';
import type { StopPlan } from '@haulnote/contract/planning/stop.schema';
import { countGoods, hasGrown } from '@haulnote/contract/planning/trip-size.rule';
import { toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import type { EventValues } from '../../core/events/new-event';
import type { Transaction } from '../../core/transaction';
import { refuseOverfullTrips } from '../../shared/trip-size.service';
import { changesOf } from '../../shared/edit-changes.rule';
import { noFieldLeft } from '../../shared/no-field-left.util';
import { refuseDoubtfulPin } from '../address-book';
import { loadCompany } from '../company';
import { changeStops, insertStops } from '../stops';
import { lockTrip } from '../trips';
import { lockStop } from './lock-stops.service';
import { refuseResolved } from './refusals';
import { claimSequence } from './stop-order.service';
import { fieldChangesOf, fieldsOfPlan } from './stop-plan.rule';
import { loadStop } from './stop.query';

const invoiceLinesOf = (plan?: StopPlan): string[] =>
  (plan?.invoices ?? []).flatMap(
    ({
      number,
      totalValue,
      issuedAt,
      accessKey,
      shipper,
      series,
      weightKg,
      volumes,
      remark,
      items,
    }) =>
      [
        [
          totalValue,
          issuedAt,
          accessKey,
          shipper?.name,
          series,
          weightKg && `${weightKg} kg`,
          volumes,
          remark,
        ],
        ...items.map(({ quantity, unit, description }) => [quantity, unit, description]),
      ].map(parts => `${number}: ${parts.filter(Boolean).join(' ')}`),
  );

/** Of the invoices, only the lines that the other plan lacks. */
const readablePlan = (plan: StopPlan, other?: StopPlan): EventValues => {
  const {
    customer,
    addressText,
    addressParts,
    pin,
    reference,
    instructions,
    window,
    invoices,
    ...rest
  } = plan;
  noFieldLeft(rest);
  const shared = new Set(invoiceLinesOf(other));
  const lines = other
    ? invoiceLinesOf(plan).filter(line => !shared.has(line))
    : invoices.map(({ number }) => number);
  return {
    customer: customer.name,
    address: addressText,
    addressParts:
      Object.values(addressParts ?? {})
        .filter(Boolean)
        .join(', ') || null,
    pin: toTypedPin(pin) || null,
    reference,
    instructions,
    windowFrom: window?.from ?? null,
    windowTo: window?.to ?? null,
    invoices: lines.join('; ') || null,
  };
};

export const appendStop = async (
  tx: Transaction,
  tripId: string,
  { reason, ...plan }: WithReason<StopPlan>,
): Promise<{ id: string }> => {
  const trip = await lockTrip(tx, tripId);
  if (plan.pin) refuseDoubtfulPin(plan.pin, await loadCompany(tx.db, tx.companyId));
  const sequence = await claimSequence(tx, trip, 1);
  const stop = { fields: fieldsOfPlan(plan), invoices: plan.invoices, tripId, sequence };
  const [id] = (await insertStops(tx, [stop])) as [string];
  await refuseOverfullTrips(tx, [tripId]);
  tx.record({
    type: 'stop.created',
    subjectId: id,
    subjectLabel: plan.customer.name,
    tripId,
    stopIds: [id],
    after: { trip: trip.code, ...readablePlan(plan) },
    reason,
  });
  return { id };
};

export const changeStop = async (
  tx: Transaction,
  id: string,
  { reason, ...edit }: WithReason<Edit<StopPlan>>,
): Promise<void> => {
  const stop = await lockStop(tx, id);
  refuseResolved(stop);
  const stored = planOfStop(await loadStop(tx.db, tx.companyId, id));
  const changes = changesOf<StopPlan>(stored, withInvoicesMerged(stored, edit));
  if (!changes) return;
  if (changes.pin) refuseDoubtfulPin(changes.pin, await loadCompany(tx.db, tx.companyId));
  const next = { ...stored, ...changes };

  const change = {
    id,
    seenTripId: stop.trip?.id ?? null,
    fields: fieldChangesOf(changes),
    invoices: changes.invoices,
  };
  await changeStops(tx, [change], { source: 'operator' });
  if (stop.trip && hasGrown(countGoods(stored.invoices), countGoods(next.invoices)))
    await refuseOverfullTrips(tx, [stop.trip.id]);
  tx.record({
    type: 'stop.updated',
    subjectId: id,
    subjectLabel: next.customer.name,
    tripId: stop.trip?.id,
    stopIds: [id],
    before: readablePlan(stored, next),
    after: readablePlan(next, stored),
    reason,
  });
};

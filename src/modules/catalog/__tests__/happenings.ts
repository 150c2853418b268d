import { randomUUID } from 'node:crypto';
import { updateCompany } from '@haulnote/contract/company/company.route';
import { updateCustomer } from '@haulnote/contract/customers/customer.route';
import { updateSite } from '@haulnote/contract/customers/site.route';
import { handBackDelivery, requestAcceptance } from '@haulnote/contract/deliveries/delivery.route';
import { lateNoteOf, resolvingNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import { reviewExpense } from '@haulnote/contract/expenses/review.route';
import { correctLogbook } from '@haulnote/contract/journey/logbook.route';
import { reorderTrip } from '@haulnote/contract/planner/planner.route';
import { cancelCompanyTrip, editTrip } from '@haulnote/contract/planning/planning.route';
import { makeNoteStand, reorderStop } from '@haulnote/contract/planning/stop.route';
import { updateVehicle } from '@haulnote/contract/vehicles/vehicle.route';
import { closingActions } from '../../../../test/support/closing-actions';
import { editOf } from '../../../../test/support/edits';
import { officeActions } from '../../../../test/support/office-actions';
import {
  additionItem,
  expenseItem,
  journeyItem,
  loadCheckItem,
  noteItems,
  stopTapItem,
} from '../../../../test/support/outbox-items';
import { now } from '../../../../test/support/records';
import { stopActions, withMoreRice } from '../../../../test/support/stop-actions';

const reason = 'The customer called';

/** All that can happen to a trip on its way. Each gives nothing where the trip has nothing for it to act on. */
export const happeningsOf = ({ admin, driver, colleague, spare, phone, trips }, values, trip) => {
  const { pick, text, whole } = values;
  const [stops, office] = [stopActions(admin), officeActions(admin.call)];
  const closing = closingActions(admin, { id: trip.id });
  const holder = trip.driverId === driver.id ? driver : colleague;
  const isOwn = holder === driver && trip.status === 'in_progress';
  const allPending = trip.deliveries.filter(
    ({ status, tripId }) => status === 'pending' && tripId === trip.id,
  );
  const pending = pick(allPending);
  const resolved = pick(trip.deliveries.filter(resolvingNoteOf));
  const note = resolved && resolvingNoteOf(resolved);
  const late = pick(trip.deliveries.filter(lateNoteOf));
  const edit = (route, seen, changes) => seen && admin.call(route, editOf(seen, changes));
  const save = async items => phone.save(await items).then(() => true);
  const assignTo = ({ id }, from) =>
    edit(editTrip, { id: trip.id, driverId: from.id }, { driverId: id });
  const signedNote = async () =>
    noteItems(trip, pending, { signature: await phone.photo(), receiverName: text() });

  const onTheRoad = {
    'note on the phone': () => isOwn && pending && save(signedNote()),
    tap: () => isOwn && pending && save(stopTapItem(trip, pending)),
    'journey event': () => isOwn && save(journeyItem(trip)),
    expense: () => isOwn && save(expenseItem(trip)),
    'load check': () => isOwn && pending && save(loadCheckItem(trip)),
    'added photo': async () =>
      note?.driverId === driver.id && save(additionItem(trip, note, await phone.photo())),
    delivery: () => pending && holder.deliver(pending, { receiverName: text() }),
    attempt: () => pending && holder.note(pending, { outcome: 'attempted' }),
    'note that missed an edit': () =>
      pending &&
      stops
        .edit(pending, withMoreRice)
        .then(() => holder.deliver(pending, { seenEditedAt: pending.editedAt })),
    'acceptance request': () =>
      note &&
      holder.call(requestAcceptance, {
        params: note,
        body: { id: randomUUID(), phone: values.phone() },
      }),
    'hand-back': () =>
      pending &&
      holder.note(pending, { outcome: 'attempted' }).then(() =>
        holder.call(handBackDelivery, {
          params: pending,
          body: { id: randomUUID(), tripId: trip.id, at: now() },
        }),
      ),
    problem: () => holder.reportProblem(trip),

    'stop edited': () => pending && stops.edit(pending, () => ({ instructions: text() }), reason),
    'stop added': () => stops.add(trip, whole(1000, 999_999)),
    'stop moved': () => pending && stops.move([pending], { tripId: pick(trips).id }, reason),
    'stop removed': () => pending && stops.move([pending], pick(['returned', 'dropped'])),
    'stop reopened': () => note && stops.reopen(resolved, note, reason),
    'stop reordered': () =>
      pending &&
      admin.call(reorderStop, {
        params: pending,
        body: { tripId: trip.id, sequence: pick(allPending).sequence },
      }),
    'trip reversed': () => {
      const from = allPending.map(({ id }) => id);
      const body = { from, to: from.toReversed() };
      return pending && admin.call(reorderTrip, { params: trip, body });
    },
    'late note during a reassignment': async () => {
      if (!pending) return false;
      await assignTo(spare, holder);
      await holder.note(pending).finally(() => assignTo(holder, spare));
      return true;
    },
    'reassignment that the phone sees': async () => {
      await assignTo(spare, holder);
      await phone.sync();
      return assignTo(holder, spare);
    },
    'note made to stand': () =>
      late &&
      admin.call(makeNoteStand, { params: late, body: { noteId: lateNoteOf(late).id, reason } }),
    'note entered by the office': () => pending && office.record(pending),
    'customer renamed': () =>
      pending &&
      edit(
        updateCustomer,
        { id: pending.customerId, name: pending.customer.name },
        { name: text() },
      ),
    'hours changed': () =>
      pending &&
      edit(
        updateSite,
        { id: pending.siteId, receivingHours: pending.receivingHours ?? [] },
        { receivingHours: [{ days: [whole(0, 6)], from: '08:00', to: '12:00' }] },
      ),
    'stubs required or not': () => {
      const requiresStubs = pick([true, false]);
      const body = { from: { requiresStubs: !requiresStubs }, to: { requiresStubs } };
      return admin.call(updateCompany, { body });
    },
    'vehicle edited': () =>
      edit(updateVehicle, { id: trip.vehicleId, model: trip.vehicle.model }, { model: text() }),
    'odometer corrected': () => office.correct(trip, { startOdometer: whole(11_900, 11_999) }),
    'expense reviewed': () =>
      edit(reviewExpense, pick(trip.expenses), { reviewStatus: 'approved' }),
    'journey corrected': () => {
      const replacesId = pick(trip.journeyEvents)?.id ?? null;
      const event = { id: randomUUID(), tripId: trip.id, type: 'driving_start', at: now() };
      return admin.call(correctLogbook, { params: holder, body: { ...event, replacesId, reason } });
    },
    advance: () => closing.advance(holder, '50.00'),
  };

  const endings = {
    'trip cancelled': () => admin.call(cancelCompanyTrip, { params: trip, body: {} }),
    'trip ended': async () => {
      for (const stop of allPending) await holder.note(stop);
      return holder.end(trip);
    },
  };
  return { onTheRoad, endings, afterwards: { 'check-in': () => closing.receiveTheRest() } };
};

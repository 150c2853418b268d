import { randomUUID } from 'node:crypto';
import { toOutboxItems } from '../../src/modules/deliveries/draft/draft-items.rule';
import { blankDraft } from '../../src/modules/deliveries/draft/note-draft.rule';
import { now } from './records';

const item = (kind, trip, payload, file = null) => ({
  id: randomUUID(),
  kind,
  trip: trip && { id: trip.id, code: trip.code },
  payload,
  file,
});

const stamp = () => ({ at: now(), lat: -22.913, lng: -42.813 });

export const startItem = (trip, fields = {}) =>
  item('start', trip, { odometer: 12_000, ...stamp(), ...fields });

export const startCorrectionItem = (trip, odometer: number) =>
  item('start_correction', trip, { odometer, at: now() });

export const endItem = (trip, fields = {}) =>
  item('end', trip, {
    odometer: 12_080,
    ...stamp(),
    knownDeliveryIds: trip.deliveries.map(({ id }) => id),
    ...fields,
  });

export const journeyItem = (trip, fields = {}) =>
  item('journey_event', trip, { type: 'waiting', note: null, ...stamp(), ...fields });

/** All of the trip's invoices but the first were found. */
export const loadCheckItem = trip => {
  const [missingId, ...loadedInvoiceIds] = trip.deliveries.flatMap(({ invoices }) =>
    invoices.map(({ id }) => id),
  );
  const { vehicleId } = trip;
  return item('load_check', trip, {
    vehicleId,
    at: now(),
    loadedInvoiceIds,
    missingInvoiceIds: [missingId],
  });
};

export const problemItem = (trip, fields = {}) =>
  item('problem_report', trip, { type: 'breakdown', isOver: false, ...stamp(), ...fields });

export const expenseItem = (trip, fields = {}, receipt = null) =>
  item(
    'expense',
    trip,
    {
      category: 'toll',
      amount: '12.50',
      currency: 'BRL',
      date: now().slice(0, 10),
      litres: null,
      odometer: null,
      note: null,
      paidBy: 'driver',
      createdAt: now(),
      ...fields,
    },
    receipt,
  );

export const handBackItem = (trip, { id }) =>
  item('hand_back', trip, { deliveryId: id, at: now() });

export const stopTapItem = (trip, { id }, type = 'arrived') =>
  item('stop_tap', trip, { deliveryId: id, type, at: now() });

export const additionItem = (trip, note, photo) =>
  item(
    'note_addition',
    trip,
    { noteId: note.id, kind: 'photo', invoiceIds: [], createdAt: now() },
    photo,
  );

export const chatItem = (body, image = null) =>
  item('chat_message', null, { body, sentAt: now() }, image);

/** The items that the Delivery note form would save. Without a signature it is a refusal. */
export const noteItems = (trip, delivery, draft = {}, at = now()) => {
  const setting = { trip, delivery, occurrenceTypes: [], country: 'BR', numberStyle: 'en' };
  const blank = draft.signature
    ? blankDraft(setting, 'delivered')
    : { ...blankDraft(setting, 'refused'), occurrenceCode: '03' };
  return toOutboxItems({ id: randomUUID(), ...blank, ...draft }, setting, { ...stamp(), at });
};

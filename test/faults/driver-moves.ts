import { randomBytes, randomUUID } from 'node:crypto';
import { stageOf } from '@haulnote/contract/deliveries/delivery.rule';
import { isoNow } from '../../src/core/clock';
import { isEditable } from '../../src/store/outbox/outbox.rule';
import {
  selectActiveTrip,
  selectTrip,
  selectTripSummaries,
} from '../../src/store/trips/trips.selector';
import {
  chatItem,
  endItem,
  expenseItem,
  handBackItem,
  journeyItem,
  noteItems,
  startItem,
} from '../support/outbox-items';

/** One thing that a driver could do next, going only by what the app shows. */
export const makeMove = async (
  { store, outbox, media, trips, device, clock, driverId },
  weather,
  ledger,
) => {
  const { random, pick } = weather;
  const at = isoNow(clock);
  const amount = (1 + random() * 400).toFixed(2);
  const file = async () => {
    const bytes = randomBytes(1 + Math.floor(random() * 3000));
    const kept = await media.keep(device.pick(bytes));
    ledger.bytes.set(kept.id, bytes);
    return kept;
  };
  const maybeFile = () => (random() < 0.4 ? file() : null);
  const save = (...items) => ledger.track(driverId, items, () => outbox.save(items));

  const roll = random();
  if (roll < 0.12) return save(chatItem(randomUUID(), await maybeFile()));

  const editable = store
    .getState()
    .outbox.items.find(item => item.entity === 'expense' && isEditable(item));
  if (editable && roll < 0.22)
    return ledger.track(driverId, [{ ...editable, payload: null }], () =>
      outbox.discard(editable.id),
    );
  if (editable && roll < 0.4) {
    const edited = {
      ...editable,
      payload: { ...editable.payload, amount },
      file: await maybeFile(),
    };
    return ledger.track(driverId, [edited], () => outbox.replace(edited.id, [edited]));
  }

  const summary =
    selectActiveTrip(store.getState()) ??
    selectTripSummaries(store.getState())?.find(({ status }) => status === 'available');
  if (!summary || !(await trips.recall(summary.id))) return;
  const trip = selectTrip(store.getState(), summary.id);
  if (trip.status === 'available') return save(startItem(trip, { at }));
  if (trip.status !== 'in_progress') return;
  if (roll > 0.87) return save(journeyItem(trip, { at, note: randomUUID() }));
  if (roll > 0.7) return save(expenseItem(trip, { amount, createdAt: at }, await maybeFile()));

  const stop = pick(trip.deliveries.filter(({ status }) => status === 'pending'));
  if (!stop) return save(endItem(trip, { at }));
  if (stageOf(stop) === 'attempted' && random() < 0.4) return save(handBackItem(trip, stop));
  const photos = await Promise.all(Array.from({ length: pick([0, 1, 2]) }, file));
  const outcome = pick([
    { outcome: 'attempted' },
    {},
    { outcome: 'delivered', wantsAcceptance: true, phone: '21998765432' },
    null,
    null,
  ]) ?? { signature: await file() };
  return save(...noteItems(trip, stop, { ...outcome, photos, text: randomUUID() }, at));
};

import { randomBytes } from 'node:crypto';
import { KINDS } from './record-kinds';

/** The running trip, or else the next one, as the app shows it. */
const openTrip = async (version, { store, trips }) => {
  const summary =
    version.selectActiveTrip(store.getState()) ??
    version.selectTripSummaries(store.getState())?.find(({ status }) => status === 'available');
  return summary && (await trips.recall(summary.id))
    ? version.selectTrip(store.getState(), summary.id)
    : undefined;
};

/** What a form can do, each noted in the ledger. */
const formActions = (version, { store, outbox, media, device, driverId }, values, ledger) => {
  const recordOf = (item, savedTogether = [item]) => {
    const kind = KINDS[version.kindNameOf(item)];
    const fields = {
      driverId,
      ...(item.trip && { tripId: item.trip.id }),
      ...structuredClone(item.payload),
      ...kind.sentWith?.(item, savedTogether),
    };
    return { kind, id: item.id, fields, fileId: item.file?.id };
  };
  const saveItems = items =>
    ledger.trackSave(
      items.map(item => recordOf(item, items)),
      () => outbox.save(items),
    );

  return {
    saveItems,
    save: (kindName, trip, payload, file = null) =>
      saveItems([
        version.newItem(kindName, {
          trip: trip && { id: trip.id, code: trip.code },
          payload,
          file,
        }),
      ]),
    replace: (item, payload, file) => {
      const edited = { ...item, payload, file };
      return ledger.trackSave([recordOf(edited)], () => outbox.replace(item.id, [edited]));
    },
    discard: item => ledger.trackDiscard(recordOf(item), () => outbox.discard(item.id)),
    findEditable: kindName =>
      version
        .selectPendingItems(store.getState())
        // A record that the server refused stays, to be reported.
        .filter(item => version.kindNameOf(item) === kindName && item.state !== 'rejected')
        .find(item => version.isEditable(item)),
    keepFile: async () => {
      const bytes = randomBytes(values.whole(1, 3000));
      const kept = await media.keep({ ...device.pick(bytes), name: values.maybe(values.text) });
      ledger.bytes.set(kept.id, bytes);
      return kept;
    },
  };
};

/** One thing that a driver could do next, going only by what the app shows. */
export const makeMove = async (version, workspace, values, ledger) => {
  const shown = await openTrip(version, workspace);
  const trip = shown?.status === 'in_progress' ? shown : null;
  const turn = {
    version,
    values,
    driverId: workspace.driverId,
    at: new Date(workspace.clock.now()).toISOString(),
    /** The trip in progress, and one of its pending stops. */
    trip,
    stop: trip && values.pick(trip.deliveries.filter(({ status }) => status === 'pending')),
    nextTrip: shown?.status === 'available' ? shown : null,
    ...formActions(version, workspace, values, ledger),
  };
  const moves = version.kindNames.flatMap(name => KINDS[name]?.moves?.(turn) ?? []).filter(Boolean);
  // Weights that add up to less than 100 leave a chance that the driver does nothing.
  const total = moves.reduce((sum, { weight }) => sum + weight, 0);
  let draw = values.random() * Math.max(total, 100);
  await moves.find(({ weight }) => (draw -= weight) < 0)?.make();
};

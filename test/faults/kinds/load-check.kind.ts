import { NewLoadCheck } from '@haulnote/contract/loading/load-check.schema';
import type { SimulatedKind } from '../record-kinds';

export const kind: SimulatedKind = {
  name: 'load_check',
  schema: NewLoadCheck,
  moves: ({ trip: running, nextTrip, at, values: { pick, whole }, save }) => {
    const trip = nextTrip ?? running;
    const make = () => {
      const [loadedInvoiceIds, missingInvoiceIds] = [[], []];
      for (const { id } of trip.deliveries.flatMap(({ invoices }) => invoices))
        pick([loadedInvoiceIds, missingInvoiceIds]).push(id);
      const { vehicleId } = trip;
      const goodsDigests = loadedInvoiceIds.map(() => whole(1, 1e9).toString(36));
      return save('load_check', trip, {
        vehicleId,
        at,
        loadedInvoiceIds,
        missingInvoiceIds,
        goodsDigests,
      });
    };
    return [trip && { weight: nextTrip ? 40 : 5, make }];
  },
  read: ({ trips }) => trips.flatMap(({ loadChecks }) => loadChecks),
};

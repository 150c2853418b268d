import { NewLoadCheck } from '@haulnote/contract/loading/load-check.schema';
import type { SimulatedKind } from '../record-kinds';

export const kind: SimulatedKind = {
  name: 'load_check',
  schema: NewLoadCheck,
  moves: ({ trip: running, nextTrip, at, values: { pick }, save }) => {
    const trip = nextTrip ?? running;
    const make = () => {
      const [loadedInvoiceIds, missingInvoiceIds] = [[], []];
      for (const { id } of trip.deliveries.flatMap(({ invoices }) => invoices))
        pick([loadedInvoiceIds, missingInvoiceIds]).push(id);
      const { vehicleId } = trip;
      return save('load_check', trip, { vehicleId, at, loadedInvoiceIds, missingInvoiceIds });
    };
    return [trip && { weight: nextTrip ? 40 : 5, make }];
  },
  read: ({ trips }) => trips.flatMap(({ loadChecks }) => loadChecks),
};

import { withEarlierStops } from '@haulnote/contract/planning/company-trip.rule';
import type { CompanyTrip } from '@haulnote/contract/planning/company-trip.schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { tripsRepository } from '../../trips.repository';

// Bounds the life of anything that was announced to nobody, or restored from a backup.
const WHOLE_RELOAD_MS = 60_000;

/** A trip that keeps itself fresh by fetching only the stops that changed. */
export const useLiveTrip = (id: string): UseQueryResult<CompanyTrip> =>
  useQuery({
    queryKey: ['live-trip', id],
    meta: { topics: tripsRepository.changes.topicsOf({ params: { id }, query: {} }), isMain: true },
    refetchInterval: WHOLE_RELOAD_MS,
    queryFn: async ({ client, queryKey }) => {
      const held = client.getQueryData<CompanyTrip & { wholeAt: number }>(queryKey);
      const earlier = held && Date.now() - held.wholeAt < WHOLE_RELOAD_MS ? held : undefined;
      const trip = await tripsRepository.changes.send({
        params: { id },
        query: { since: earlier?.asOf },
      });
      return { ...withEarlierStops(trip, earlier), wholeAt: earlier?.wholeAt ?? Date.now() };
    },
  });

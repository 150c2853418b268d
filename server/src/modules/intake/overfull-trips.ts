import { groupBy } from '@haulnote/contract/core/group-by.util';
import {
  countGoods,
  hasGrown,
  isTooMuchForTrip,
  sumGoods,
  type GoodsCount,
} from '@haulnote/contract/planning/trip-size.rule';
import type { Findings } from './findings';
import type { StopDraft, TripMatch } from './match.interface';
import type { Drafts } from './merge/drafts';
import type { StoredPlan } from './stored-plan.interface';

interface StopOnTrip {
  tripId: string | null;
  invoices: Parameters<typeof countGoods>[0];
}

const asDrafted = ({ stored, move, invoices }: StopDraft): StopOnTrip => {
  if (!move) return { tripId: stored.tripId, invoices };
  return { tripId: move === 'dropped' ? null : move.id, invoices };
};

const addedStopsOf = ({ id, stops }: TripMatch): StopOnTrip[] =>
  stops.flatMap(({ arriving }) =>
    arriving ? { tripId: id, invoices: arriving.map(({ invoice }) => invoice) } : [],
  );

const goodsOf = (stops: readonly Pick<StopOnTrip, 'invoices'>[] = []): GoodsCount =>
  sumGoods(stops.map(({ invoices }) => countGoods(invoices)));

/** Reports each trip that the source would take past the limit, together with what the trip holds. */
export const reportOverfullTrips = (
  matches: readonly TripMatch[],
  { plan, drafts, findings }: { plan: StoredPlan; drafts: Drafts; findings: Findings },
): void => {
  const drafted = plan.stops.map(stop => {
    const draft = drafts.all.get(stop);
    return draft ? asDrafted(draft) : stop;
  });
  const stopsBefore = groupBy(plan.stops, ({ tripId }) => tripId);
  const stopsAfter = groupBy([...drafted, ...matches.flatMap(addedStopsOf)], stop => stop.tripId);

  for (const { id, code, incoming } of matches) {
    const after = goodsOf(stopsAfter.get(id));
    if (!id || !isTooMuchForTrip(after) || !hasGrown(goodsOf(stopsBefore.get(id)), after)) continue;
    const isToldByReader = incoming.code && isTooMuchForTrip(goodsOf(incoming.deliveries));
    if (!isToldByReader) findings.error('too_many_goods', incoming.origin, 'tripCode', code);
  }
};

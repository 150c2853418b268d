import { Id } from '@haulnote/contract/core/value.schema';
import { RESOLVING_OUTCOMES } from '@haulnote/contract/deliveries/note.schema';
import * as v from 'valibot';
import { useUrlFilters, type SetFilters } from '../../../shared/hooks/url-filters.hook';

export const STAGES = ['pending', 'attempted', 'late_note', ...RESOLVING_OUTCOMES] as const;

const Address = v.object({
  view: v.optional(v.literal('timeline')),
  stage: v.optional(v.picklist(STAGES)),
  stop: v.optional(Id),
  page: v.optional(v.pipe(v.string(), v.digits())),
});
type Address = v.InferOutput<typeof Address>;

interface TripView extends Pick<Address, 'view' | 'stage'> {
  stopId: string | undefined;
  page: number | undefined;
  show: SetFilters<Pick<Address, 'view' | 'stage'>>;
  openStop(id: string | null): void;
  turnTo(page: number): void;
}

/** What part of a trip is in view, kept in the address. */
export const useTripView = (): TripView => {
  const [{ view, stage, stop, page }, setAddress] = useUrlFilters(Address);
  return {
    view,
    stage,
    stopId: stop,
    page: page ? Number(page) : undefined,
    show: changes => setAddress({ stop: null, page: null, ...changes }),
    openStop: id => setAddress({ stop: id }),
    turnTo: next => setAddress({ page: String(next) }),
  };
};

import { estimateTrip } from '@haulnote/contract/planner/estimate.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { stopsRepository } from '../../stops';
import { estimateText } from '../estimate.locales';
import { useEstimateWords } from '../hooks/estimate-words.hook';
import { useTripOutlook } from '../hooks/trip-outlook.hook';

const MOST_NAMES = 3;

/** Points out an overload or a missed window on a released trip, however it was made. */
export const TripWarnings = ({ trip }: { trip: Trip }): ReactNode => {
  const t = useText(estimateText);
  const words = useEstimateWords();
  const outlook = useTripOutlook(trip);
  const { data: road } = useLiveQuery(stopsRepository.situation, { params: { id: trip.id } });
  if (!outlook) return null;

  const { terms, stops } = outlook;
  const { overload, visits } = estimateTrip(terms, stops);
  // On the road, the board's expected times decide, since they know where the vehicle is.
  const lateStops =
    trip.status === 'in_progress'
      ? (road?.situation?.stops ?? []).filter(({ lateMinutes }) => lateMinutes > 0)
      : stops.filter((_, index) => visits[index]?.lateSeconds);
  const late = lateStops.map(stop => stop.customerName);
  const names = late.slice(0, MOST_NAMES).join(', ') + (late.length > MOST_NAMES ? '…' : '.');
  const warnings = [
    overload > 0 &&
      t('tripOverloaded', {
        load: words.weightOf(stops),
        capacity: words.kilograms(terms.limits.capacity),
      }),
    late.length > 0 && t('tripLate', { count: late.length, names }),
  ].filter(Boolean);
  return warnings.length > 0 && <Banner tone="occurrence">{warnings.join(' ')}</Banner>;
};

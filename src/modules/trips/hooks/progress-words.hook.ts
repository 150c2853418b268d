import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import { correctionText } from '@haulnote/presentation/corrections/correction.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { tripsText } from '../trips.locales';

/** A trip's progress in one line. */
export const useProgressWords = ({
  resolvedCount,
  deliveryCount,
  departedCount,
}: TripSummary): string => {
  const t = useText(tripsText);
  const ofCorrection = useText(correctionText);
  const progress = t('progress', { done: resolvedCount, total: deliveryCount });
  return departedCount
    ? `${progress} · ${ofCorrection('departedBriefly', { count: departedCount })}`
    : progress;
};

import { translator } from '@haulnote/presentation/text/translate';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useFormat, useLanguage } from '../../../shared/i18n/text.hook';
import { selectTripDrafts } from '../../../store/drafts/drafts.selector';
import { kindOfDraft } from '../../../store/drafts/drafts.storage';
import type { ItemDescription } from '../../../store/outbox/record-kind.interface';
import { useAppSelector } from '../../../store/store.hook';
import { selectTrips, selectTripSummaries } from '../../catalog';

export interface ListedDraft extends ItemDescription {
  id: string;
  tripCode: string;
  /** Its trip is over or its stop is gone, so the day's work will not lead the driver back to it. */
  isStranded: boolean;
  open(): void;
}

const selectPlacedDrafts = createSelector(
  [selectTripDrafts, selectTripSummaries, selectTrips],
  (drafts, summaries, trips) =>
    drafts.map(({ key, draft }) => {
      const { trip, deliveryId } = draft;
      const summary = summaries?.find(({ id }) => id === trip.id);
      const isTripOver = summaries !== null && summary?.status !== 'in_progress';
      const isStopPending = trips[trip.id]?.deliveries.some(
        ({ id, status }) => id === deliveryId && status === 'pending',
      );
      const isStopGone = deliveryId !== undefined && isStopPending === false;
      return {
        key,
        draft,
        tripCode: summary?.code ?? trip.code,
        isStranded: isTripOver || isStopGone,
      };
    }),
);

export const useListedDrafts = (): ListedDraft[] => {
  const language = useLanguage();
  const format = useFormat();
  const navigation = useNavigation();
  return useAppSelector(selectPlacedDrafts).flatMap(({ key, draft, ...place }) => {
    const description = kindOfDraft(key)?.describeDraft?.(draft as never, {
      text: bundle => translator(bundle, language),
      format,
    });
    if (!description) return [];
    const { name, params } = description.form;
    const open = (): void => navigation.dispatch(CommonActions.navigate(name, params));
    return { ...description, ...place, id: draft.id, open };
  });
};

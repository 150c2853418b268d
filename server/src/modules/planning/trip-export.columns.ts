import type { Language } from '@haulnote/contract/core/language';
import type { TripRow } from '@haulnote/contract/planning/company-trip.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import { translator } from '@haulnote/presentation/text/translate';
import type { ExportColumn } from '../exports';
import { tripExportText } from './trip-export.locales';

const distanceOf = ({ startOdometer, endOdometer }: TripRow): number | null =>
  startOdometer === null || endOdometer === null ? null : endOdometer - startOdometer;

export const tripColumns = (language: Language): ExportColumn<TripRow>[] => {
  const t = translator(tripExportText, language);
  const term = translator(termText, language);
  return [
    { title: t('trip'), value: trip => trip.code },
    {
      title: t('status'),
      value: trip => term(`status.${trip.isStartPostponed ? 'start_postponed' : trip.status}`),
    },
    { title: t('driver'), value: trip => trip.driverName },
    { title: t('vehicle'), value: trip => trip.vehiclePlate },
    ...(['plannedStart', 'startedAt', 'endedAt'] as const).map((field): ExportColumn<TripRow> => ({
      title: t(field),
      kind: 'time',
      value: trip => trip[field],
    })),
    { title: t('startOdometer'), kind: 'number', value: trip => trip.startOdometer },
    { title: t('endOdometer'), kind: 'number', value: trip => trip.endOdometer },
    { title: t('distance'), kind: 'number', value: distanceOf },
    { title: t('stops'), kind: 'number', value: trip => trip.deliveryCount },
    { title: t('resolved'), kind: 'number', value: trip => trip.resolvedCount },
    { title: t('departed'), kind: 'number', value: trip => trip.departedCount ?? 0 },
    { title: t('remarks'), value: trip => (trip.isEndedByOffice ? t('endedByOffice') : null) },
  ];
};

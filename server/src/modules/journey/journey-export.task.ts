import { defineExport } from '../exports';
import { journeyColumns } from './journey-columns';
import { pageJourneyEvents } from './journey-list.query';

export const sendJourneyExport = defineExport(import.meta.url, {
  name: 'journeys',
  columns: journeyColumns,
  page: pageJourneyEvents,
});

import { defineText } from '../text/translate';

export const problemTypeText = defineText('problemTypes', {
  en: {
    'title.breakdown': 'Breakdown',
    'title.accident': 'Accident',
    'title.theft': 'Theft',
    'title.inspection': 'Inspection',
    'title.closed_road': 'Closed road',
  },
  pt: {
    'title.breakdown': 'Pane',
    'title.accident': 'Acidente',
    'title.theft': 'Roubo ou furto',
    'title.inspection': 'Fiscalização',
    'title.closed_road': 'Via interditada',
  },
  es: {
    'title.breakdown': 'Avería',
    'title.accident': 'Accidente',
    'title.theft': 'Robo',
    'title.inspection': 'Inspección',
    'title.closed_road': 'Vía cortada',
  },
});

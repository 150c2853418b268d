import { journeyListText } from '@haulnote/presentation/journey/journey-list.locales';
import { describeOrigin } from '@haulnote/presentation/journey/logbook-wording.util';
import { logbookText } from '@haulnote/presentation/journey/logbook.locales';
import type { CompanyJourneyEvent } from '@haulnote/contract/journey/journey.route';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { Language } from '@haulnote/contract/core/language';
import { translator } from '@haulnote/presentation/text/translate';
import type { ExportColumn } from '../exports';

export const journeyColumns = (language: Language): ExportColumn<CompanyJourneyEvent>[] => {
  const t = translator(journeyListText, language);
  const term = translator(termText, language);
  const words = translator(logbookText, language);
  return [
    { title: t('time'), kind: 'time', value: row => row.at },
    { title: t('driver'), value: row => row.driverName },
    { title: t('trip'), value: row => row.tripCode },
    { title: t('vehicle'), value: row => row.vehiclePlate },
    { title: t('event'), value: row => term(`journey.${row.type}`) },
    { title: t('minutes'), kind: 'number', value: row => row.minutes },
    { title: t('note'), value: row => row.note },
    { title: t('lat'), kind: 'number', value: row => row.lat },
    { title: t('lng'), kind: 'number', value: row => row.lng },
    { title: t('receivedAt'), kind: 'time', value: row => row.receivedAt },
    { title: t('flag'), value: row => row.flag && term(`flag.${row.flag}`) },
    { title: t('restMinutes'), kind: 'number', value: row => row.restMinutes },
    { title: t('correction'), value: row => describeOrigin(row, words)?.label },
    { title: t('reason'), value: row => describeOrigin(row, words)?.detail },
  ];
};

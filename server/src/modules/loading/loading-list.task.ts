import type { LoadingListQuery } from '@haulnote/contract/loading/loading.route';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { loadingText } from '@haulnote/presentation/loading/loading.locales';
import { translator } from '@haulnote/presentation/text/translate';
import { defineDownloadTask } from '../../shared/download-task.service';
import { loadCompany } from '../company';
import { loadTrip } from '../trips';

export const loadingListTask = defineDownloadTask<LoadingListQuery & { tripId: string }>({
  name: 'loading_list',
  file: import.meta.url,
  length: ({ otherTripIds }) => (otherTripIds ? 'seconds' : 'moment'),
  run: async ({ tripId, otherTripIds = [], ...query }, { db, companyId }) => {
    const company = await loadCompany(db, companyId);
    const { language = company.language } = query;
    const trips: Trip[] = [];
    for (const id of new Set([tripId, ...otherTripIds]))
      trips.push(await loadTrip(db, companyId, id));
    const title = translator(loadingText, language)(trips.length > 1 ? 'lists' : 'list');
    // The PDF library is large, and the request process imports this file too.
    const { printLoadingLists } = await import('./loading-list.document');
    return {
      name: `${title} ${trips[0]?.code}`,
      ending: 'pdf',
      content: printLoadingLists(trips, { ...company, language }),
    };
  },
});

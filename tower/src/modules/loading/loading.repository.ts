import { getLoadingList } from '@haulnote/contract/loading/loading.route';
import { defineDownload } from '../../core/repository';

export const loadingRepository = { list: defineDownload(getLoadingList) };

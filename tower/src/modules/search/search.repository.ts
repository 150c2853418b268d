import { search } from '@haulnote/contract/search/search.route';
import { defineRead } from '../../core/repository';

export const searchRepository = {
  hits: defineRead(search, []),
};

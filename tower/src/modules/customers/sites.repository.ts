import {
  createSite,
  listSites,
  suggestSites,
  updateSite,
} from '@haulnote/contract/customers/site.route';
import { defineRead, defineWrite } from '../../core/repository';

export const sitesRepository = {
  list: defineRead(listSites, ['customers']),
  suggestions: defineRead(suggestSites, []),
  create: defineWrite(createSite),
  edit: defineWrite(updateSite),
};

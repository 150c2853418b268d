import { urlOf } from '@haulnote/contract/core/route';
import { createPack, getPackFile, listPacks, offerPack } from '@haulnote/contract/packs/pack.route';
import { defineRead, defineWrite } from '../../core/repository';

export const packsRepository = {
  list: defineRead(listPacks, ['tasks', 'shippers']),
  offer: defineRead(offerPack, ['trips', 'shippers', 'tasks']),
  create: defineWrite(createPack),
  /** A pack is too large to pass through the page's memory, so the browser fetches it by a link. */
  urlOf: (id: string): string => urlOf(getPackFile, { params: { id } }),
};

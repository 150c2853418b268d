import {
  discardExtract,
  drawExtract,
  estimateExtract,
  listRegions,
  removeRegion,
  renameRegion,
  uploadExtract,
} from '@haulnote/contract/map/region.route';
import { defineRead, defineUpload, defineWrite } from '../../core/repository';

export const regionsRepository = {
  list: defineRead(listRegions, ['map-regions', 'tasks']),
  rename: defineWrite(renameRegion),
  remove: defineWrite(removeRegion),
  upload: defineUpload(uploadExtract),
  estimate: defineWrite(estimateExtract),
  draw: defineWrite(drawExtract),
  discard: defineWrite(discardExtract),
};

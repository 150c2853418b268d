export {
  deleteRemovedPacks,
  IS_KEPT_PACK,
  isMakingPack,
  lockPacks,
  removePacks,
} from './removal.service';

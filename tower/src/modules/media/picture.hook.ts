import { useState } from 'react';
import { useSession } from '../../shared/session.context';
import { mediaRepository } from './media.repository';

interface Picture {
  url: string;
  thumbnailUrl: string;
  isRemoved: boolean;
  /** Neither an image nor a download can tell why it failed, so this asks the server. */
  checkRemoval(): void;
}

export const usePicture = (storageKey: string): Picture => {
  const { lastErasureAt } = useSession().company;
  const [removedKey, setRemovedKey] = useState<string>();
  return {
    // An erasure changes every address, so that the browser shows no copy from its cache.
    url: mediaRepository.urlOf(storageKey, { lastErasureAt }),
    thumbnailUrl: mediaRepository.urlOf(storageKey, { size: 'thumbnail', lastErasureAt }),
    isRemoved: removedKey === storageKey,
    checkRemoval: async () => {
      if (await mediaRepository.isRemoved(storageKey)) setRemovedKey(storageKey);
    },
  };
};

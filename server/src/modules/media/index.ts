export { openStoredFile, sendMedia } from './download.service';
export { keepIncoming, mediaPathOf } from './media-files';
export { checkOwnMedia } from './media.query';
export { deleteRemovedMedia, removeMedia } from './removal.service';

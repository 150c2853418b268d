export { openStoredFile, sendMedia } from './download.service';
export { keepIncoming, mediaPathOf, removeStoredFile } from './media-files';
export { checkOwnMedia } from './media.query';

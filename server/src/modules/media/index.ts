export { sendMedia } from './download.service';
export { mediaPathOf } from './media-files';
export { checkOwnMedia } from './media.query';

export { sendMedia } from './download.service';
export { mediaPathOf, withScratchFile } from './media-files';
export { checkOwnMedia } from './media.query';

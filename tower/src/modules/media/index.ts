export { FileButton } from './components/file-button.component';
export { MediaThumb } from './components/media-thumb.component';
export { RemovedPicture } from './components/removed-picture.component';
export { mediaRepository } from './media.repository';
export { usePicture } from './picture.hook';

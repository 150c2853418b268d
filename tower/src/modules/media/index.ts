export { MediaThumb } from './components/media-thumb.component';
export { mediaRepository } from './media.repository';

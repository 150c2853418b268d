import type { Feature } from '../../session/workspace';
import { onErasure } from '../catalog';

export const erasureFeature: Feature = ({ store, media }) => onErasure(store, media.forgetCopies);

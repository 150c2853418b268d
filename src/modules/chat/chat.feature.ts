import type { Feature } from '../../session/workspace';

export const chatFeature: Feature = () => () => {};

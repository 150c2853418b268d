import type { Feature } from '../../session/workspace';

export const locationFeature: Feature = () => () => {};

import type { Feature } from '../../session/workspace';

export const keepAliveFeature: Feature = () => () => {};

import type { Feature } from '../../session/workspace';

export const breakWarningFeature: Feature = () => () => {};

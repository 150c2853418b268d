import type { DemoStep } from './demo.interface';

export const seedTracks: DemoStep = async () => {};

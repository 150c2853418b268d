import type { DemoStep } from './demo.interface';

export const seedAdvances: DemoStep = async () => {};

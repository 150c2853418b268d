import type { DemoStep } from './demo.interface';

export const seedChat: DemoStep = async () => {};

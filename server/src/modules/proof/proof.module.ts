import type { ServerModule } from '../../core/module';

export const proofModule: ServerModule = {};

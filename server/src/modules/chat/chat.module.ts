import type { ServerModule } from '../../core/module';

export const chatModule: ServerModule = {};

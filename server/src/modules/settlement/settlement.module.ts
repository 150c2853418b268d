import type { ServerModule } from '../../core/module';

export const settlementModule: ServerModule = {};

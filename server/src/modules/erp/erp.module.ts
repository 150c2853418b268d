import type { ServerModule } from '../../core/module';

export const erpModule: ServerModule = {};

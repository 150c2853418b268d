import type { ServerModule } from '../../core/module';

export const deviationsModule: ServerModule = {};

import type { ServerModule } from '../../core/module';

export const searchModule: ServerModule = {};

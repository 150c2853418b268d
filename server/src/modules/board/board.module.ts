import type { ServerModule } from '../../core/module';

export const boardModule: ServerModule = {};

import type { ServerModule } from '../../core/module';

export const locationsModule: ServerModule = {};

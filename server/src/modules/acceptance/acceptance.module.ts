import type { ServerModule } from '../../core/module';

export const acceptanceModule: ServerModule = {};

import type { ServerModule } from '../../core/module';

export const vehiclesModule: ServerModule = {};

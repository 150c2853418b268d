import type { ServerModule } from '../../core/module';

export const mapsModule: ServerModule = {};

import type { ServerModule } from '../../core/module';

export const customersModule: ServerModule = {};

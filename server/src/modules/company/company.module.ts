import type { ServerModule } from '../../core/module';

export const companyModule: ServerModule = {};

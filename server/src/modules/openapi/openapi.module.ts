import type { ServerModule } from '../../core/module';

export const openapiModule: ServerModule = {};

import type { ServerModule } from '../../core/module';

export const auditModule: ServerModule = {};

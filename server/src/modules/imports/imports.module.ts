import type { ServerModule } from '../../core/module';

export const importsModule: ServerModule = {};

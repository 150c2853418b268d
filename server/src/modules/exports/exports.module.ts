import type { ServerModule } from '../../core/module';

export const exportsModule: ServerModule = {};

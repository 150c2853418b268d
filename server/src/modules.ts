import type { ServerModule } from './core/module';
import { authModule } from './modules/auth/auth.module';
import { deliveriesModule } from './modules/deliveries/deliveries.module';
import { expensesModule } from './modules/expenses/expenses.module';
import { healthModule } from './modules/health/health.module';
import { journeyModule } from './modules/journey/journey.module';
import { mediaModule } from './modules/media/media.module';
import { planningModule } from './modules/planning/planning.module';
import { siteModule } from './modules/site/site.module';
import { tripsModule } from './modules/trips/trips.module';

export const MODULES: readonly ServerModule[] = [
  authModule,
  deliveriesModule,
  expensesModule,
  healthModule,
  journeyModule,
  mediaModule,
  planningModule,
  siteModule,
  tripsModule,
];

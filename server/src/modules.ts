import type { ServerModule } from './core/module';
import { acceptanceModule } from './modules/acceptance/acceptance.module';
import { accountsModule } from './modules/accounts/accounts.module';
import { arrivalsModule } from './modules/arrivals/arrivals.module';
import { auditModule } from './modules/audit/audit.module';
import { authModule } from './modules/auth/auth.module';
import { boardModule } from './modules/board/board.module';
import { chatModule } from './modules/chat/chat.module';
import { closingModule } from './modules/closing/closing.module';
import { companyModule } from './modules/company/company.module';
import { correctionsModule } from './modules/corrections/corrections.module';
import { customersModule } from './modules/customers/customers.module';
import { deviationsModule } from './modules/deviations/deviations.module';
import { driverTripsModule } from './modules/driver-trips/driver-trips.module';
import { erpInvoicesModule } from './modules/erp/erp-invoices.module';
import { erpModule } from './modules/erp/erp.module';
import { expensesModule } from './modules/expenses/expenses.module';
import { healthModule } from './modules/health/health.module';
import { importsModule } from './modules/imports/imports.module';
import { invitationsModule } from './modules/invitations/invitations.module';
import { invoicesModule } from './modules/invoices/invoices.module';
import { journeyModule } from './modules/journey/journey.module';
import { logbookModule } from './modules/journey/logbook.module';
import { loadingModule } from './modules/loading/loading.module';
import { locationsModule } from './modules/locations/locations.module';
import { mapModule } from './modules/map/map.module';
import { regionsModule } from './modules/map/regions.module';
import { mediaModule } from './modules/media/media.module';
import { notesModule } from './modules/notes/notes.module';
import { openapiModule } from './modules/openapi/openapi.module';
import { plannerModule } from './modules/planner/planner.module';
import { packsModule } from './modules/packs/packs.module';
import { planningModule } from './modules/planning/planning.module';
import { privacyModule } from './modules/privacy/privacy.module';
import { problemsModule } from './modules/problems/problems.module';
import { proofModule } from './modules/proof/proof.module';
import { reportsModule } from './modules/reports/reports.module';
import { searchModule } from './modules/search/search.module';
import { settlementModule } from './modules/settlement/settlement.module';
import { shippersModule } from './modules/shippers/shippers.module';
import { towerFilesModule } from './modules/tower-files/tower-files.module';
import { tasksModule } from './modules/tasks/tasks.module';
import { timesheetsModule } from './modules/timesheets/timesheets.module';
import { trackingModule } from './modules/tracking/tracking.module';
import { vehiclesModule } from './modules/vehicles/vehicles.module';

export const MODULES: readonly ServerModule[] = [
  acceptanceModule,
  accountsModule,
  arrivalsModule,
  auditModule,
  authModule,
  boardModule,
  chatModule,
  closingModule,
  companyModule,
  correctionsModule,
  customersModule,
  shippersModule,
  deviationsModule,
  driverTripsModule,
  erpModule,
  erpInvoicesModule,
  expensesModule,
  healthModule,
  importsModule,
  invitationsModule,
  invoicesModule,
  journeyModule,
  loadingModule,
  locationsModule,
  logbookModule,
  mapModule,
  mediaModule,
  notesModule,
  openapiModule,
  plannerModule,
  packsModule,
  planningModule,
  privacyModule,
  problemsModule,
  proofModule,
  regionsModule,
  reportsModule,
  searchModule,
  settlementModule,
  towerFilesModule,
  tasksModule,
  timesheetsModule,
  trackingModule,
  vehiclesModule,
];

import type { Company, Role } from '@haulnote/contract/auth/auth.schema';
import type { DeliveryStatus, ReturnReason } from '@haulnote/contract/deliveries/delivery.schema';
import type {
  AttachmentKind,
  Note,
  OccurrenceType,
} from '@haulnote/contract/deliveries/note.schema';
import type {
  DeviationKind,
  DeviationSubject,
} from '@haulnote/contract/deviations/deviation.schema';
import type { Expense, ReviewStatus } from '@haulnote/contract/expenses/expense.schema';
import type { JourneyEvent } from '@haulnote/contract/journey/journey.schema';
import type { TripStatus } from '@haulnote/contract/trips/trip.schema';
import type { Generated, JSONColumnType } from 'kysely';

export interface OfCompany {
  companyId: string;
}

export interface CompanyRow extends OfCompany {
  id: Generated<string>;
}

type Received<Record> = Omit<Record, 'receivedAt'> & OfCompany & { receivedAt: Generated<string> };

export interface CompaniesTable extends Omit<Company, 'id'> {
  id: Generated<string>;
  createdAt: Generated<string>;
}

export interface VehiclesTable extends CompanyRow {
  plate: string;
  model: string;
  capacityKg: number;
  lastOdometer: number | null;
  active: Generated<boolean>;
}

export interface AccountsTable extends CompanyRow {
  role: Role;
  name: string;
  email: string;
  passwordHash: string;
  licenceNumber: Generated<string>;
  defaultVehicleId: string | null;
  active: Generated<boolean>;
  createdAt: Generated<string>;
}

export interface SessionsTable extends CompanyRow {
  accountId: string;
  tokenHash: string;
  tokenExpiresAt: string;
  refreshHash: string | null;
  previousRefreshHash: string | null;
  salt: string;
  expiresAt: string;
}

export interface SyncReportsTable extends OfCompany {
  driverId: string;
  pendingCount: number;
  failedCount: number;
  reportedAt: Generated<string>;
}

export interface AuditEntriesTable extends OfCompany {
  id: Generated<number>;
  actorId: string;
  actorName: string;
  action: string;
  subjectId: string;
  subjectLabel: string;
  changes: JSONColumnType<Record<string, { from: unknown; to: unknown }>>;
  at: Generated<string>;
}

export interface CustomersTable extends CompanyRow {
  name: string;
  taxId: string;
  phone: string;
  email: string | null;
  identity: string;
  lastReceiverName: string | null;
  lastReceiverDoc: string | null;
}

export interface TripsTable extends CompanyRow {
  code: string;
  vehicleId: string;
  driverId: string | null;
  status: Generated<TripStatus>;
  plannedStart: string;
  startedAt: string | null;
  endedAt: string | null;
  startOdometer: number | null;
  endOdometer: number | null;
  startLat: number | null;
  startLng: number | null;
  endLat: number | null;
  endLng: number | null;
  revision: Generated<number>;
  createdAt: Generated<string>;
  startReceivedAt: string | null;
  closedAt: string | null;
}

export interface DeliveriesTable extends CompanyRow {
  tripId: string | null;
  sequence: number;
  customerId: string;
  status: Generated<DeliveryStatus>;
  lat: number | null;
  lng: number | null;
  addressText: string;
  returnReason: ReturnReason | null;
  returnedAt: string | null;
  /** Set when its customer or its invoices change, after which a phone may hold others. */
  editedAt: string | null;
  /** The planned start and the driver of its trip, or of the last one. Triggers keep them. */
  plannedAt: Generated<string>;
  tripDriverId: Generated<string | null>;
  /** Rises with each new stop. */
  entry: Generated<number>;
}

export interface InvoicesTable extends CompanyRow {
  deliveryId: string;
  position: number;
  number: string;
  accessKey: string;
  totalValue: string;
  issuedAt: string | null;
}

export interface ItemsTable extends CompanyRow {
  invoiceId: string;
  position: number;
  description: string;
  quantity: string;
  unit: string;
}

export interface MediaTable extends OfCompany {
  id: string;
  uploaderId: string;
  sharedWith: string | null;
  mime: string;
  sizeBytes: number;
  sha256: string;
  receivedAt: Generated<string>;
}

export type NoteNames = Record<'customer' | 'taxId' | 'driver' | 'trip' | 'plate', string>;

export interface DeliveryNotesTable extends Received<Omit<Note, 'attachments' | 'items'>> {
  items: JSONColumnType<Note['items']>;
  names: JSONColumnType<NoteNames>;
}

export interface ExpensesTable extends Received<Omit<Expense, 'reviewStatus'>> {
  reviewStatus: Generated<ReviewStatus>;
}

export interface DeviationsTable extends CompanyRow {
  tripId: string;
  driverId: string;
  deliveryId: string | null;
  kind: DeviationKind;
  subject: DeviationSubject;
  subjectId: string;
  figure: string | null;
  context: JSONColumnType<Record<string, unknown>>;
  occurredAt: string;
  raisedAt: Generated<string>;
  closedAt: string | null;
  closedBy: string | null;
  closingComment: string | null;
}

/** The tables that several modules use. A module adds its own by merging into this interface. */
export interface Tables {
  companies: CompaniesTable;
  vehicles: VehiclesTable;
  accounts: AccountsTable;
  sessions: SessionsTable;
  syncReports: SyncReportsTable;
  auditEntries: AuditEntriesTable;
  customers: CustomersTable;
  trips: TripsTable;
  deliveries: DeliveriesTable;
  invoices: InvoicesTable;
  items: ItemsTable;
  formerDrivers: OfCompany & { tripId: string; driverId: string };
  formerStops: OfCompany & { deliveryId: string; tripId: string; leftAt: string };
  clientWrites: OfCompany & {
    id: string;
    accountId: string;
    fingerprint: string;
    answer: JSONColumnType<object | null, undefined>;
  };
  media: MediaTable;
  occurrenceTypes: OfCompany &
    OccurrenceType & { active: Generated<boolean>; editedAt: string | null };
  deliveryNotes: DeliveryNotesTable;
  attachments: OfCompany & {
    noteId: string;
    position: number;
    id: string;
    kind: AttachmentKind;
    name: string | null;
    storageKey: string;
  };
  journeyEvents: Received<JourneyEvent>;
  expenses: ExpensesTable;
  advances: OfCompany & {
    id: string;
    tripId: string;
    driverId: string;
    amount: string;
    currency: string;
    note: string | null;
    createdBy: string;
    createdAt: Generated<string>;
  };
  deviations: DeviationsTable;
}

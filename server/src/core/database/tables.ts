// Written by `npm run db:types` from the migrations and tools/database/column-types.ts.

import type { ColumnType } from 'kysely';

export type Generated<T> =
  T extends ColumnType<infer S, infer I, infer U>
    ? ColumnType<S, I | undefined, U>
    : ColumnType<T, T | undefined, T>;

export interface AcceptanceLinksTable {
  companyId: string;
  expiresAt: string;
  requestId: string;
  tokenHash: string;
}

export interface AcceptanceRequestsTable {
  claimedAt: string | null;
  companyId: string;
  driverId: string;
  id: string;
  noteId: string;
  phone: string;
  requestedAt: Generated<string>;
  state: 'waiting' | 'settled' | 'replaced';
}

export interface AccountsTable {
  active: Generated<boolean>;
  companyId: string;
  createdAt: Generated<string>;
  defaultVehicleId: string | null;
  email: string;
  erasedAt: string | null;
  id: Generated<string>;
  licenceNumber: Generated<string>;
  mobile: Generated<string>;
  name: string;
  passwordHash: string | null;
  role: import('@haulnote/contract/auth/auth.schema').Role;
  searchText: Generated<string | null>;
  sortName: Generated<string | null>;
}

export interface AdvancesTable {
  amount: string;
  companyId: string;
  createdAt: Generated<string>;
  createdBy: string;
  currency: string;
  driverId: string;
  id: string;
  note: string | null;
  tripId: string;
}

export interface AttachmentsTable {
  companyId: string;
  id: string;
  kind: import('@haulnote/contract/deliveries/note.schema').AttachmentKind;
  name: string | null;
  noteId: string;
  position: number;
  storageKey: string;
}

export interface BackgroundTasksTable {
  access: 'operator' | 'admin';
  attempts: Generated<number>;
  claim: string | null;
  claimedUntil: string | null;
  companyId: string;
  createdAt: Generated<string>;
  endedAt: string | null;
  failure: ColumnType<{ code: string; message: string } | null, string | null, string | null>;
  id: Generated<string>;
  input: ColumnType<unknown, string, string>;
  isFinishingEarly: Generated<boolean>;
  name: string;
  progress: ColumnType<
    import('@haulnote/contract/tasks/task.schema').TaskProgress | null,
    string | null,
    string | null
  >;
  result: ColumnType<unknown | null, string | null, string | null>;
  state: Generated<import('@haulnote/contract/tasks/task.schema').TaskState>;
}

export interface ChatMessagesTable {
  authorId: string;
  authorName: string;
  authorRole: import('@haulnote/contract/chat/chat.schema').AuthorRole;
  body: string;
  companyId: string;
  conversationId: string;
  id: string;
  mediaKey: string | null;
  readAt: string | null;
  receivedAt: Generated<string>;
  sentAt: string;
  seq: number;
}

export interface CheckInsTable {
  comment: string | null;
  companyId: string;
  createdAt: Generated<string>;
  createdBy: string;
  deliveryId: string;
  expected: string[];
  id: Generated<number>;
  invoiceId: string;
  kind: import('@haulnote/contract/closing/bring-back.schema').BringBackLine['kind'];
  noteId: string | null;
  received: string[];
  tripId: string;
}

export interface ClientWritesTable {
  accountId: string;
  answer: ColumnType<object | null, string | null, string | null>;
  companyId: string;
  fingerprint: string;
  id: string;
  knownFields: string | null;
  receivedAt: Generated<string>;
}

export interface CompaniesTable {
  categoryLimits: ColumnType<
    import('@haulnote/contract/expenses/expense.schema').CategoryLimits,
    string | undefined,
    string
  >;
  country: string;
  createdAt: Generated<string>;
  currency: string;
  drivingRules: import('@haulnote/contract/auth/auth.schema').Company['drivingRules'];
  expenseLimit: string;
  id: Generated<string>;
  language: import('@haulnote/contract/core/language').Language;
  lastErasureAt: string | null;
  name: string;
  pictureMonths:
    import('@haulnote/contract/privacy/privacy.schema').PrivacySettings['pictureMonths'] | null;
  privacyContact: Generated<string>;
  privacyNotices: ColumnType<
    Partial<Record<import('@haulnote/contract/core/language').Language, string>>,
    string | undefined,
    string
  >;
  requiresStubs: Generated<boolean>;
  sendsTrackingLinks: Generated<boolean>;
  stubIsSignature: Generated<boolean>;
  stubWasSignatureUntil: string | null;
  taxId: Generated<string>;
  timeZone: string;
  tracksTrips: Generated<boolean>;
}

export interface CompanyKeysTable {
  companyId: string;
  createdAt: Generated<string>;
  ending: string;
  id: Generated<string>;
  lastUsedAt: string | null;
  name: string;
  revokedAt: string | null;
  role: Generated<import('@haulnote/contract/erp/company-key.route').KeyRole>;
  secretHash: string;
}

export interface CompanyPacesTable {
  companyId: string;
  learnedAt: string;
  pace: ColumnType<
    import('@haulnote/contract/arrivals/pace.rule').Pace | null,
    string | null,
    string | null
  >;
}

export interface ConversationsTable {
  companyId: string;
  driverReadSeq: Generated<number>;
  id: string;
  lastReceivedAt: string;
  lastSeq: number;
  towerReadSeq: Generated<number>;
  unreadCount: number;
}

export interface CustomersTable {
  companyId: string;
  email: string | null;
  id: Generated<string>;
  identity: string | null;
  lastReceiverDoc: string | null;
  lastReceiverName: string | null;
  name: string;
  phone: string;
  searchText: Generated<string | null>;
  sortName: Generated<string | null>;
  taxId: string;
}

export interface DeliveriesTable {
  companyId: string;
  customerId: string;
  entry: Generated<number>;
  id: Generated<string>;
  plannedAt: Generated<string>;
  restOfNoteId: string | null;
  returnedAt: string | null;
  returnReason: import('@haulnote/contract/deliveries/delivery.schema').ReturnReason | null;
  sequence: number;
  shownRevision: Generated<number>;
  siteId: string;
  sources: ColumnType<Record<string, string> | null, string | null, string | null>;
  status: Generated<import('@haulnote/contract/deliveries/delivery.schema').DeliveryStatus>;
  tripDriverId: string | null;
  tripId: string | null;
}

export interface DeliveryNotesTable {
  acceptanceExpiresAt: string | null;
  acceptanceMessage: import('@haulnote/contract/deliveries/note.schema').MessageState | null;
  acceptancePhone: string | null;
  acceptanceStatus: import('@haulnote/contract/deliveries/note.schema').Note['acceptanceStatus'];
  acceptedAt: string | null;
  arrivalSource: import('@haulnote/contract/arrivals/arrival.schema').ArrivalSource | null;
  arrivedAt: string | null;
  companyId: string;
  createdAt: string;
  deliveryId: string;
  distanceMetres: number | null;
  driverId: string;
  dueAt: string | null;
  enteredByOffice: ColumnType<
    import('@haulnote/contract/corrections/correction.schema').OfficeEntry | null,
    string | null,
    string | null
  >;
  erasedAt: string | null;
  flag: import('@haulnote/contract/trips/record.schema').NoteFlag | null;
  id: string;
  invoices: ColumnType<
    import('@haulnote/contract/deliveries/note.schema').NoteInvoice[],
    string | undefined,
    string
  >;
  isOnTime: Generated<boolean | null>;
  isRevisionLost: Generated<boolean>;
  items: ColumnType<
    import('@haulnote/contract/deliveries/note.schema').Note['items'],
    string,
    string
  >;
  lat: number | null;
  lng: number | null;
  missedEdit: Generated<boolean>;
  names: ColumnType<
    Record<'customer' | 'taxId' | 'driver' | 'trip' | 'plate', string> & {
      carrier?: string;
      timeZone?: string;
    },
    string | undefined,
    string
  >;
  occurrenceCode: string | null;
  occurrenceLabel: string | null;
  outcome: import('@haulnote/contract/deliveries/note.schema').Outcome;
  receivedAt: Generated<string>;
  receiverDoc: string | null;
  receiverName: string | null;
  revisionNumber: Generated<number>;
  secondsAtStop: Generated<number | null>;
  signatureKey: string | null;
  text: string | null;
  tripId: string;
  withdrawnInvoiceIds: Generated<string[]>;
}

export interface DeviationsTable {
  closedAt: string | null;
  closedBy: string | null;
  closingComment: string | null;
  companyId: string;
  context: ColumnType<Record<string, unknown>, string, string>;
  deliveryId: string | null;
  driverId: string;
  figure: string | null;
  id: Generated<string>;
  kind: import('@haulnote/contract/deviations/deviation.schema').DeviationKind;
  occurredAt: string;
  raisedAt: Generated<string>;
  subject: import('@haulnote/contract/deviations/deviation.schema').DeviationSubject;
  subjectId: string;
  tripId: string;
}

export interface DraftStopsTable {
  companyId: string;
  day: string;
  deliveryId: string;
  draftedRevision: number;
  isLocked: boolean;
  position: number;
  vehicleId: string;
}

export interface DraftTripsTable {
  companyId: string;
  day: string;
  driverId: string | null;
  isLocked: boolean;
  startTime: string | null;
  vehicleId: string;
}

export interface DrivingWatchesTable {
  checkAt: string;
  companyId: string;
  driverId: string;
  since: string;
  tripId: string;
}

export interface ErasedRowsTable {
  companyId: string;
  digest: string;
}

export interface EventsTable {
  actorId: string | null;
  actorName: Generated<string>;
  at: Generated<string>;
  awaitsFeed: Generated<boolean>;
  changes: ColumnType<Record<string, { from: unknown; to: unknown }>, string | undefined, string>;
  companyId: string;
  feedPosition: number | null;
  id: Generated<number>;
  isAudited: Generated<boolean>;
  originalId: number | null;
  searchText: Generated<string | null>;
  stopIds: Generated<string[]>;
  subjectId: string;
  subjectLabel: Generated<string>;
  tripId: string | null;
  tripRevision: number | null;
  type: import('../events/event-types').EventType;
}

export interface ExpensesTable {
  amount: string;
  category: import('@haulnote/contract/expenses/expense.schema').Expense['category'];
  companyId: string;
  createdAt: string;
  currency: string;
  date: string;
  driverId: string;
  flag: import('@haulnote/contract/trips/record.schema').LateFlag | null;
  id: string;
  litres: string | null;
  note: string | null;
  odometer: number | null;
  original: ColumnType<
    import('@haulnote/contract/expenses/expense.schema').ExpenseFacts | null,
    string | null,
    string | null
  >;
  originalAmount: string | null;
  paidBy: import('@haulnote/contract/expenses/expense.schema').Expense['paidBy'];
  receiptKey: string | null;
  receivedAt: Generated<string>;
  reviewComment: string | null;
  reviewedAt: string | null;
  reviewedBy: string | null;
  reviewStatus: Generated<import('@haulnote/contract/expenses/expense.schema').ReviewStatus>;
  tripId: string;
}

export interface FormerDriversTable {
  companyId: string;
  driverId: string;
  tripId: string;
}

export interface FormerStopsTable {
  companyId: string;
  deliveryId: string;
  leftAt: Generated<string>;
  tripId: string;
}

export interface ImportLayoutsTable {
  companyId: string;
  layout: ColumnType<import('@haulnote/contract/imports/import.schema').Layout, string, string>;
  layoutId: string;
}

export interface InvitationsTable {
  codeHash: string;
  companyId: string;
  driverId: string;
  expiresAt: string;
  phoneKeyHash: string | null;
  sentAt: string | null;
}

export interface InvoiceReturnsTable {
  cause: import('@haulnote/contract/closing/bring-back.schema').ReturnCause | null;
  companyId: string | null;
  deliveryId: string | null;
  destination: import('@haulnote/contract/closing/closing.schema').Destination | null;
  hasLeftAgain: boolean | null;
  invoiceId: string | null;
  nextDeliveryId: string | null;
  noteId: string | null;
  returnedAt: string | null;
  revisionNumber: number | null;
  tripId: string | null;
}

export interface InvoicesTable {
  accessKey: string;
  companyId: string;
  customerId: string;
  id: string;
  issuedAt: string | null;
  number: string;
  series: string | null;
  shipperId: string | null;
}

export interface InvoiceStatesTable {
  changedSinceSent: Generated<boolean | null>;
  companyId: string;
  deliveryId: string;
  driverId: string | null;
  id: string;
  lacksStub: boolean;
  listedAt: string;
  noteId: string | null;
  proofDigest: string | null;
  provenAt: string | null;
  returnedAt: string | null;
  sentDigest: string | null;
  shipperId: string | null;
  state: import('@haulnote/contract/invoices/invoice.schema').InvoiceState;
  totalValue: string;
  volumes: number | null;
  wasSentShort: Generated<boolean>;
  weightKg: string | null;
}

export interface JourneyEventsTable {
  at: string;
  companyId: string;
  correction: ColumnType<
    import('@haulnote/contract/journey/journey.schema').Correction | null,
    string | null,
    string | null
  >;
  driverId: string;
  flag: import('@haulnote/contract/trips/record.schema').LateFlag | null;
  id: string;
  lat: number | null;
  lng: number | null;
  note: string | null;
  receivedAt: Generated<string>;
  stands: Generated<boolean>;
  tripId: string;
  type: import('@haulnote/contract/journey/journey.schema').JourneyEvent['type'];
}

export interface LoadChecksTable {
  at: string;
  companyId: string;
  driverId: string;
  flag: import('@haulnote/contract/trips/record.schema').LateFlag | null;
  goodsDigests: Generated<string[]>;
  id: string;
  loadedInvoiceIds: string[];
  missingInvoiceIds: string[];
  receivedAt: Generated<string>;
  tripId: string;
  vehicleId: string;
}

export interface LocationPointsTable {
  at: string;
  beforeNavigation: boolean;
  companyId: string;
  driverId: string;
  lat: number;
  lng: number;
  phoneAt: string;
  receivedAt: Generated<string>;
  tripId: string;
}

export interface MapExtractsTable {
  companyId: string;
  estimate: ColumnType<
    import('@haulnote/contract/map/region.schema').RegionEstimate | null,
    string | null,
    string | null
  >;
  fileBounds: ColumnType<
    import('@haulnote/contract/map/map.schema').Bounds | null,
    string | null,
    string | null
  >;
  fileName: string;
  id: string;
  part: ColumnType<
    import('@haulnote/contract/map/map.schema').Bounds | null,
    string | null,
    string | null
  >;
  regionId: string | null;
  sizeBytes: number;
  step: import('@haulnote/contract/map/region.schema').ExtractStep;
  taskId: string;
}

export interface MapRegionsTable {
  bounds: ColumnType<import('@haulnote/contract/map/map.schema').Bounds, string, string>;
  companyId: string;
  drawnAt: string;
  fileName: string;
  id: string;
  maxZoom: number;
  minZoom: number;
  name: string;
  sizeBytes: number;
  version: string;
}

export interface MediaTable {
  awaitsDeletion: Generated<boolean>;
  companyId: string;
  id: string;
  mime: string;
  receivedAt: Generated<string>;
  removedAt: string | null;
  sha256: string;
  sharedWith: string | null;
  sizeBytes: number;
  uploaderId: string;
}

export interface NoteAdditionsTable {
  authorId: string;
  authorName: string;
  companyId: string;
  createdAt: string;
  enteredByOffice: ColumnType<
    import('@haulnote/contract/corrections/correction.schema').OfficeEntry | null,
    string | null,
    string | null
  >;
  id: string;
  invoiceIds: Generated<string[]>;
  kind: import('@haulnote/contract/deliveries/note.schema').AdditionKind;
  noteId: string;
  receivedAt: Generated<string>;
  storageKey: string;
}

export interface NoteStandingsTable {
  authorId: string;
  authorName: string;
  companyId: string;
  createdAt: Generated<string>;
  formerFlag: import('@haulnote/contract/trips/record.schema').NoteFlag;
  noteId: string;
  reason: string;
}

export interface OccurrenceTypesTable {
  active: Generated<boolean>;
  code: string;
  companyId: string;
  editedAt: string | null;
  group: Generated<import('@haulnote/contract/deliveries/note.schema').OccurrenceGroup>;
  label: string;
  outcomes: Generated<import('@haulnote/contract/deliveries/note.schema').Outcome[]>;
  requiresPhoto: boolean;
}

export interface PackInvoicesTable {
  companyId: string;
  fileName: string;
  invoiceId: string;
  occurrenceKeys: string[];
  packId: string;
}

export interface PacksTable {
  authorName: string;
  awaitsDeletion: Generated<boolean>;
  companyId: string;
  createdAt: Generated<string>;
  fromDay: string;
  id: string;
  invoiceCount: number | null;
  misfits: ColumnType<
    import('@haulnote/contract/packs/pack.schema').Misfit[],
    string | undefined,
    string
  >;
  oldestPictureAt: string | null;
  removedAt: string | null;
  shipperId: string | null;
  sizeBytes: number | null;
  taskId: string;
  toDay: string;
}

export interface PasswordTriesTable {
  expire: number | null;
  key: string;
  points: Generated<number>;
}

export interface PaymentsTable {
  amount: string;
  companyId: string;
  createdAt: Generated<string>;
  createdBy: string;
  currency: string;
  driverId: string;
  id: string;
  tripId: string;
}

export interface PlanSettingsTable {
  companyId: string;
  depotLat: number | null;
  depotLng: number | null;
  startTime: string;
  stopMinutes: number;
  workMinutes: number;
}

export interface ProblemReportsTable {
  at: string;
  companyId: string;
  driverId: string;
  flag: import('@haulnote/contract/trips/record.schema').LateFlag | null;
  id: string;
  isOver: boolean;
  lat: number | null;
  lng: number | null;
  receivedAt: Generated<string>;
  tripId: string;
  type: import('@haulnote/contract/problems/problem-report.schema').ProblemType;
}

export interface ReportDaysTable {
  companyId: string;
  costCents: number;
  costedDeliveries: number;
  day: string;
  deliveries: number;
  endedTrips: number;
  factCount: number;
  firstSuccesses: number;
  firstVisits: number;
  foreignExpenses: number;
  fuelledMetres: number;
  fuelledTrips: number;
  groupedBy: string;
  inFull: number;
  metres: number;
  millilitres: number;
  onTimeInFull: number;
  partialReturns: number;
  returnedCents: number;
  returns: number;
  rowId: string;
  secondsAtStops: number;
  timedVisits: number;
  unendedTrips: number;
  unvaluedReturns: number;
  visits: number;
  withWindow: number;
}

export interface ReportFactsTable {
  companyId: string;
  costCents: number;
  costedDeliveries: number;
  customerId: string;
  day: string;
  deliveries: number;
  driverId: string;
  endedTrips: number;
  firstSuccesses: number;
  firstVisits: number;
  foreignExpenses: number;
  fuelledMetres: number;
  fuelledTrips: number;
  inFull: number;
  metres: number;
  millilitres: number;
  noteId: string | null;
  onTimeInFull: number;
  partialReturns: number;
  reason: string | null;
  returnedCents: number;
  returns: number;
  secondsAtStops: number;
  shipperId: string;
  timedVisits: number;
  tripId: string;
  unendedTrips: number;
  unvaluedReturns: number;
  vehicleId: string;
  visits: number;
  withWindow: number;
}

export interface ReportMarksTable {
  companyId: string;
  deliveryId: string | null;
  id: Generated<number>;
  mayChangeFuel: Generated<boolean>;
  tripId: string;
}

export interface ReturnDecisionsTable {
  companyId: string;
  createdAt: Generated<string>;
  createdBy: string;
  deliveryId: string;
  destination: import('@haulnote/contract/closing/closing.schema').Destination | null;
  id: Generated<number>;
  invoiceId: string;
  nextDeliveryId: string | null;
  tripId: string;
}

export interface ReturnedInvoicesTable {
  cause: string | null;
  companyId: string | null;
  deliveryId: string | null;
  entry: number | null;
  invoiceId: string | null;
  noteId: string | null;
  returnedAt: string | null;
  revisionNumber: number | null;
  tripId: string | null;
}

export interface SessionChangesTable {
  accountId: string;
  at: Generated<string>;
  transactionId: Generated<string>;
}

export interface SessionsTable {
  accountId: string;
  companyId: string;
  expiresAt: string;
  id: Generated<string>;
  previousRefreshHash: string | null;
  refreshHash: string | null;
  salt: string;
  tokenExpiresAt: string;
  tokenHash: string;
}

export interface SheetEntriesTable {
  companyId: string;
  said: ColumnType<Record<string, string>, string, string>;
  subjectId: string;
}

export interface ShippersTable {
  companyId: string;
  id: Generated<string>;
  identity: string;
  name: string;
  requiresStubs: Generated<boolean>;
  taxId: string;
}

export interface SitesTable {
  addressKey: string;
  addressParts: ColumnType<
    import('@haulnote/contract/deliveries/revision.schema').AddressParts | null,
    string | null,
    string | null
  >;
  addressText: string;
  companyId: string;
  customerId: string;
  email: string | null;
  hasCustomersName: Generated<boolean>;
  id: Generated<string>;
  instructions: string | null;
  lat: number | null;
  lng: number | null;
  name: string;
  nameKey: string;
  phone: Generated<string>;
  pinSource: 'file' | 'operator' | 'learned' | null;
  receivingHours: ColumnType<
    { days: number[]; from: string; to: string }[] | null,
    string | null,
    string | null
  >;
  searchText: Generated<string | null>;
}

export interface SocketIoAttachmentsTable {
  createdAt: Generated<string | null>;
  id: Generated<number>;
  payload: Buffer | null;
}

export interface StopInvoicesTable {
  companyId: string;
  deliveryId: string;
  driverId: string | null;
  invoiceId: string;
  isPart: Generated<boolean>;
  isShown: boolean;
  noteId: string | null;
  occurrenceCode: string | null;
  outcome: import('@haulnote/contract/deliveries/note.schema').InvoiceOutcome | null;
  recordedAt: string | null;
  stubKey: string | null;
  totalValue: string;
  volumes: number | null;
  weightKg: string | null;
}

export interface StopRevisionsTable {
  addressParts: ColumnType<
    import('@haulnote/contract/deliveries/revision.schema').AddressParts | null,
    string | null,
    string | null
  >;
  addressText: string;
  companyId: string;
  customerId: string;
  deliveryId: string;
  editedAt: string | null;
  email: string | null;
  instructions: string | null;
  invoices: ColumnType<
    (import('@haulnote/contract/deliveries/revision.schema').StoredInvoice & {
      shipperId: string | null;
    })[],
    string,
    string
  >;
  lat: number | null;
  lng: number | null;
  name: string;
  number: number;
  phone: string;
  reference: string | null;
  siteId: string;
  taxId: string;
  windowFrom: string | null;
  windowTo: string | null;
}

export interface StopSourcesTable {
  companyId: string;
  deliveryId: string;
  lookupKey: string | null;
  said: ColumnType<object, string, string>;
}

export interface StopTapsTable {
  at: string;
  companyId: string;
  deliveryId: string;
  driverId: string;
  flag: import('@haulnote/contract/trips/record.schema').NoteFlag | null;
  id: string;
  receivedAt: Generated<string>;
  serverAt: string;
  tripId: string;
  type: import('@haulnote/contract/arrivals/arrival.schema').StopTapType;
}

export interface SyncReportsTable {
  apiVersion: Generated<number>;
  appVersion: Generated<string>;
  companyId: string;
  driverId: string;
  failedCount: number;
  pendingCount: number;
  reportedAt: Generated<string>;
}

export interface TrackingLinksTable {
  companyId: string;
  customerId: string;
  deliveryId: string;
  expiresAt: string;
  tokenHash: string;
}

export interface TrackingMessagesTable {
  claimedAt: string | null;
  companyId: string;
  deliveryId: string;
  id: Generated<string>;
  revisionNumber: number;
  sendBy: string;
  state: import('@haulnote/contract/tracking/tracking.route').TrackingMessageState | 'needless';
  tripId: string;
}

export interface TripCorrectionsTable {
  at: string;
  authorId: string;
  authorName: string;
  companyId: string;
  formerOdometer: number | null;
  id: Generated<string>;
  kind: import('@haulnote/contract/corrections/correction.schema').TripCorrection['kind'];
  lat: number | null;
  lng: number | null;
  odometer: number;
  reason: string | null;
  receivedAt: Generated<string>;
  step: import('@haulnote/contract/corrections/correction.schema').TripStep;
  tripId: string;
}

export interface TripLossesTable {
  at: Generated<string>;
  companyId: string;
  driverId: string;
  regainedAt: string | null;
  tripId: string;
}

export interface TripPositionsTable {
  at: string;
  beforeNavigation: boolean;
  companyId: string;
  lat: number;
  lng: number;
  tripId: string;
}

export interface TripsTable {
  closedAt: string | null;
  code: string;
  codeKey: Generated<string | null>;
  companyId: string;
  createdAt: Generated<string>;
  driverId: string | null;
  endedAt: string | null;
  endLat: number | null;
  endLng: number | null;
  endOdometer: number | null;
  id: Generated<string>;
  plannedStart: string;
  revision: Generated<number>;
  startedAt: string | null;
  startLat: number | null;
  startLng: number | null;
  startOdometer: number | null;
  startReceivedAt: string | null;
  status: Generated<import('@haulnote/contract/trips/trip.schema').TripStatus>;
  vehicleId: string;
}

export interface TripSourcesTable {
  companyId: string;
  said: ColumnType<object, string, string>;
  tripId: string;
}

export interface UnclosedTripsTable {
  awaitsSettlement: Generated<boolean>;
  companyId: string;
  mayAwaitCheckIn: boolean;
  tripId: string;
}

export interface UndeliveredInvoicesTable {
  cause: string;
  companyId: string;
  deliveryId: string;
  invoiceId: string;
  leftAt: Generated<string>;
  revisionNumber: number;
  tripId: string;
}

export interface VehiclesTable {
  active: Generated<boolean>;
  capacityKg: number;
  companyId: string;
  id: Generated<string>;
  lastOdometer: number | null;
  model: string;
  plate: string;
  searchText: Generated<string | null>;
  trackerId: Generated<string>;
}

export interface Tables {
  acceptanceLinks: AcceptanceLinksTable;
  acceptanceRequests: AcceptanceRequestsTable;
  accounts: AccountsTable;
  advances: AdvancesTable;
  attachments: AttachmentsTable;
  backgroundTasks: BackgroundTasksTable;
  chatMessages: ChatMessagesTable;
  checkIns: CheckInsTable;
  clientWrites: ClientWritesTable;
  companies: CompaniesTable;
  companyKeys: CompanyKeysTable;
  companyPaces: CompanyPacesTable;
  conversations: ConversationsTable;
  customers: CustomersTable;
  deliveries: DeliveriesTable;
  deliveryNotes: DeliveryNotesTable;
  deviations: DeviationsTable;
  draftStops: DraftStopsTable;
  draftTrips: DraftTripsTable;
  drivingWatches: DrivingWatchesTable;
  erasedRows: ErasedRowsTable;
  events: EventsTable;
  expenses: ExpensesTable;
  formerDrivers: FormerDriversTable;
  formerStops: FormerStopsTable;
  importLayouts: ImportLayoutsTable;
  invitations: InvitationsTable;
  invoiceReturns: InvoiceReturnsTable;
  invoices: InvoicesTable;
  invoiceStates: InvoiceStatesTable;
  journeyEvents: JourneyEventsTable;
  loadChecks: LoadChecksTable;
  locationPoints: LocationPointsTable;
  mapExtracts: MapExtractsTable;
  mapRegions: MapRegionsTable;
  media: MediaTable;
  noteAdditions: NoteAdditionsTable;
  noteStandings: NoteStandingsTable;
  occurrenceTypes: OccurrenceTypesTable;
  packInvoices: PackInvoicesTable;
  packs: PacksTable;
  passwordTries: PasswordTriesTable;
  payments: PaymentsTable;
  planSettings: PlanSettingsTable;
  problemReports: ProblemReportsTable;
  reportDays: ReportDaysTable;
  reportFacts: ReportFactsTable;
  reportMarks: ReportMarksTable;
  returnDecisions: ReturnDecisionsTable;
  returnedInvoices: ReturnedInvoicesTable;
  sessionChanges: SessionChangesTable;
  sessions: SessionsTable;
  sheetEntries: SheetEntriesTable;
  shippers: ShippersTable;
  sites: SitesTable;
  socketIoAttachments: SocketIoAttachmentsTable;
  stopInvoices: StopInvoicesTable;
  stopRevisions: StopRevisionsTable;
  stopSources: StopSourcesTable;
  stopTaps: StopTapsTable;
  syncReports: SyncReportsTable;
  trackingLinks: TrackingLinksTable;
  trackingMessages: TrackingMessagesTable;
  tripCorrections: TripCorrectionsTable;
  tripLosses: TripLossesTable;
  tripPositions: TripPositionsTable;
  trips: TripsTable;
  tripSources: TripSourcesTable;
  unclosedTrips: UnclosedTripsTable;
  undeliveredInvoices: UndeliveredInvoicesTable;
  vehicles: VehiclesTable;
}

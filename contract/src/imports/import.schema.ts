import * as v from 'valibot';
import { Id, Instant, NullableNumber, NullableString, text } from '../core/value.schema';
import { ChangeQuestion, FieldChange, ImportChange } from './change.schema';

/** What a column can hold in a sheet of stops. */
export const IMPORT_FIELD_GROUPS = {
  trip: ['tripCode', 'vehiclePlate', 'driver', 'plannedStart', 'plannedTime'],
  customer: ['customerName', 'surname', 'taxId', 'phone', 'email'],
  address: [
    'addressText',
    'houseNumber',
    'addressExtra',
    'district',
    'city',
    'state',
    'postalCode',
    'municipalityCode',
    'lat',
    'lng',
    'coordinates',
  ],
  stop: ['sequence', 'reference', 'instructions', 'window', 'windowFrom', 'windowTo'],
  invoice: [
    'invoiceNumber',
    'series',
    'accessKey',
    'shipperName',
    'shipperTaxId',
    'totalValue',
    'issuedAt',
    'weightKg',
    'volumes',
    'remark',
  ],
  item: ['description', 'quantity', 'unit', 'itemValue'],
} as const;
export const IMPORT_FIELDS = Object.values(IMPORT_FIELD_GROUPS).flat();
export type StopField = (typeof IMPORT_FIELDS)[number];

/** What a column can hold in a sheet of drivers, vehicles or sites. */
export const REGISTER_FIELD_GROUPS = {
  driver: ['driverName', 'surname', 'email', 'licenceNumber', 'mobile'],
  vehicle: ['vehiclePlate', 'make', 'model', 'capacityKg', 'capacityTonnes', 'trackerId'],
  customer: ['customerName', 'taxId'],
  site: ['siteName', 'phone', 'email', 'instructions'],
  address: IMPORT_FIELD_GROUPS.address,
  hours: [
    'receivingHours',
    'receivingDays',
    'opensAt',
    'closesAt',
    'reopensAt',
    'closesAgainAt',
    'weekdayHours',
    'mondayHours',
    'tuesdayHours',
    'wednesdayHours',
    'thursdayHours',
    'fridayHours',
    'saturdayHours',
    'sundayHours',
  ],
  row: ['status'],
} as const;
const REGISTER_FIELDS = Object.values(REGISTER_FIELD_GROUPS).flat();

export type ImportField = StopField | (typeof REGISTER_FIELDS)[number];

export type FieldGroups = Partial<
  Record<
    keyof typeof IMPORT_FIELD_GROUPS | keyof typeof REGISTER_FIELD_GROUPS,
    readonly ImportField[]
  >
>;

/** What a file may leave open, with the two answers to each. */
export const CONVENTIONS = {
  dateOrder: ['day-first', 'month-first'],
  decimalMark: ['point', 'comma'],
} as const;
export type Convention = keyof typeof CONVENTIONS;

const FieldOrNone = v.nullable(v.picklist([...new Set([...IMPORT_FIELDS, ...REGISTER_FIELDS])]));

const conventionEntries = {
  dateOrder: v.optional(v.picklist(CONVENTIONS.dateOrder)),
  decimalMark: v.optional(v.picklist(CONVENTIONS.decimalMark)),
};

/** How to read the tables that have one set of column names. What it leaves out is recognised. */
export const Layout = v.object({
  columns: v.optional(v.record(text(), FieldOrNone)),
  ...conventionEntries,
});
export type Layout = v.InferOutput<typeof Layout>;

export const TripChoice = v.partial(
  v.object({ code: text(), vehicleId: Id, driverId: v.nullable(Id), plannedStart: Instant }),
);
export type TripChoice = v.InferOutput<typeof TripChoice>;

export const ImportChoices = v.object({
  /** By the id of the layout. */
  layouts: v.optional(v.record(text(), Layout), {}),
  /** By the key of the trip. */
  trips: v.optional(v.record(v.string(), TripChoice), {}),
  /** For every trip that has no other. */
  plannedStart: v.optional(Instant),
  /** The names of files to pass over. */
  leftOut: v.optional(v.array(v.string()), []),
  /** Whether to take a change, by its id, or by a question for all that ask it. */
  answers: v.optional(v.record(text(), v.boolean()), {}),
  /** The preview's `fingerprint`. With it, an import that would do anything else is refused. */
  previewed: v.optional(text()),
});
export type ImportChoices = v.InferOutput<typeof ImportChoices>;

/** An error or a warning. In XML the row is a line and the column an element. */
export const Finding = v.object({
  problem: v.string(),
  file: v.string(),
  row: NullableNumber,
  column: NullableString,
  value: NullableString,
});
export type Finding = v.InferOutput<typeof Finding>;

export const LayoutReport = v.object({
  id: v.string(),
  /** The first file that has it. */
  file: v.string(),
  columns: v.array(
    v.object({
      key: v.string(),
      title: v.string(),
      sample: v.string(),
      field: FieldOrNone,
      /** It holds values, and they are not imported. */
      isLeftOut: v.boolean(),
    }),
  ),
  /** What the files' own values did not settle. */
  questions: v.array(v.picklist(Object.keys(CONVENTIONS) as Convention[])),
  ...conventionEntries,
});
export type LayoutReport = v.InferOutput<typeof LayoutReport>;

export const StopCounts = v.object({ added: v.number(), updated: v.number(), kept: v.number() });
export type StopCounts = v.InferOutput<typeof StopCounts>;
export type StopAction = keyof StopCounts;

export const StopReport = v.object({
  action: v.keyof(StopCounts),
  pin: v.picklist(['given', 'known', 'none']),
  customerName: v.string(),
  addressText: v.string(),
  invoiceNumbers: v.array(v.string()),
  itemCount: v.number(),
  totalValue: v.string(),
  /** All its invoices are. */
  isFree: v.boolean(),
  /** Its instructions and its invoices' remarks, cut short. */
  remarks: v.string(),
});
export type StopReport = v.InferOutput<typeof StopReport>;

export const TripReport = v.object({
  key: v.string(),
  code: NullableString,
  /**
   * `waiting` stops are to be planned later. `none` makes no trip either: its stops are on others,
   * or join an earlier one of this import.
   */
  kind: v.picklist(['new', 'existing', 'waiting', 'none']),
  vehiclePlate: NullableString,
  driverName: NullableString,
  plannedStart: NullableString,
  /** What the operator may choose, because the files do not settle it. */
  open: v.array(v.keyof(TripChoice)),
  /** What the operator still must choose. */
  unsettled: v.array(v.keyof(TripChoice)),
  ...StopCounts.entries,
  /** Empty for the later trips of a very large import. */
  stops: v.array(StopReport),
});
export type TripReport = v.InferOutput<typeof TripReport>;

/** What every import reports. The lists are cut short; the counts are whole. */
export const CommonReport = v.object({
  isReady: v.boolean(),
  ...StopCounts.entries,
  /** Of all that the import does to what the Control Tower already has. */
  fingerprint: v.string(),
  changeCount: v.number(),
  /** The changes that are not taken. */
  declinedCount: v.number(),
  /** The warnings about something in the files that cannot be taken, such as a change to a resolved stop. */
  unchangeableCount: v.number(),
  questionCounts: v.record(ChangeQuestion, v.number()),
  /** Those with a question come first. */
  changes: v.array(FieldChange),
  errorCount: v.number(),
  warningCount: v.number(),
  errors: v.array(Finding),
  warnings: v.array(Finding),
  layouts: v.array(LayoutReport),
});
export type CommonReport = v.InferOutput<typeof CommonReport>;

export const ImportReport = v.object({
  ...CommonReport.entries,
  tripCount: v.number(),
  /** The new stops that wait to be planned. */
  waitingCount: v.number(),
  changes: v.array(ImportChange),
  invoiceCount: v.number(),
  unpinnedCount: v.number(),
  trips: v.array(TripReport),
});
export type ImportReport = v.InferOutput<typeof ImportReport>;

/** To the session that is importing, with the share written so far, from 0 to 1. */
export const IMPORT_PROGRESS_EVENT = 'import:progress';

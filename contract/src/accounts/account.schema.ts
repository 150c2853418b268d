import * as v from 'valibot';
import { STAFF_ROLES } from '../auth/auth.schema';
import { searchEntries } from '../core/search.schema';
import { Email, Id, NullableString, orNull, requiredText, text } from '../core/value.schema';

/** What a driver's phone last said about the work that it still holds. */
export const SyncReport = v.object({
  reportedAt: v.string(),
  pendingCount: v.number(),
  failedCount: v.number(),
  appVersion: v.string(),
  /** The server takes no work from this app until it is updated. */
  isAppTooOld: v.boolean(),
  /** The app is of a later release, and may be holding its work until the server is updated. */
  isAppNewer: v.boolean(),
});
export type SyncReport = v.InferOutput<typeof SyncReport>;

const recordEntries = { id: v.string(), name: v.string(), email: v.string(), active: v.boolean() };

/**
 * Empty for a driver who has none. Sign-in takes an address, so such a driver gets into the app by
 * invitation only, and needs a new one after signing out.
 */
const DriverEmail = v.pipe(
  text(),
  v.toLowerCase(),
  v.check(typed => typed === '' || v.is(Email, typed), 'not_an_email'),
);

/** How a driver gets into the app. With the last three they cannot, until they are invited. */
const DRIVER_ACCESS_STATES = [
  'invited',
  'invited_by_sms',
  'signed_in',
  'has_password',
  'invitation_expired',
  'signed_out',
  'not_invited',
] as const;
export type DriverAccess = (typeof DRIVER_ACCESS_STATES)[number];

export const CompanyDriver = v.object({
  ...recordEntries,
  licenceNumber: v.string(),
  mobile: v.string(),
  defaultVehicleId: NullableString,
  vehiclePlate: NullableString,
  openTripCount: v.number(),
  report: v.nullable(SyncReport),
  access: v.picklist(DRIVER_ACCESS_STATES),
});
export type CompanyDriver = v.InferOutput<typeof CompanyDriver>;

export const DriverFields = v.object({
  name: requiredText(),
  email: DriverEmail,
  licenceNumber: requiredText(),
  /** As typed. Empty for none. */
  mobile: v.optional(text()),
  defaultVehicleId: orNull(Id),
});
export type DriverFields = v.InferOutput<typeof DriverFields>;

export const DRIVER_STATES = ['active', 'inactive', 'unsent'] as const;

export const DriverFilter = v.object({
  status: v.optional(v.picklist(DRIVER_STATES)),
  ...searchEntries,
});
export type DriverFilter = v.InferOutput<typeof DriverFilter>;

export const CompanyOperator = v.object({ ...recordEntries, role: v.picklist(STAFF_ROLES) });
export type CompanyOperator = v.InferOutput<typeof CompanyOperator>;

export const OperatorFields = v.object({
  name: requiredText(),
  email: Email,
  role: v.picklist(STAFF_ROLES),
});
export type OperatorFields = v.InferOutput<typeof OperatorFields>;

export const OperatorFilter = v.object(searchEntries);
export type OperatorFilter = v.InferOutput<typeof OperatorFilter>;

import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import { Email, Id, NullableNumber, NullableString } from '../core/value.schema';
import { LANGUAGES } from '../core/language';
import { CategoryLimits } from '../expenses/expense.schema';
import { MapManifest } from '../map/map.schema';

export const STAFF_ROLES = ['operator', 'admin'] as const;
export type Role = 'driver' | (typeof STAFF_ROLES)[number];

export const DRIVING_RULES = ['brazil', 'eu', 'us', 'none'] as const;
export type DrivingRules = (typeof DRIVING_RULES)[number];

export const Secret = v.pipe(v.string(), v.nonEmpty('required'), v.maxLength(LIMITS.shortText));

/** A secret that a phone or browser makes up and keeps. Once it has signed in, nobody else's guesses can lock it out. */
export const DeviceKey = v.optional(Id);

export const Credentials = v.object({ email: Email, password: Secret, deviceKey: DeviceKey });
export type Credentials = v.InferOutput<typeof Credentials>;

export const Tokens = v.object({ token: v.string(), refreshToken: v.string() });
export type Tokens = v.InferOutput<typeof Tokens>;

export const Driver = v.object({
  id: v.string(),
  companyId: v.string(),
  name: v.string(),
  email: v.string(),
  licenceNumber: v.string(),
  defaultVehicleId: NullableString,
});
export type Driver = v.InferOutput<typeof Driver>;

export const Vehicle = v.object({
  id: v.string(),
  plate: v.string(),
  model: v.string(),
  capacityKg: v.number(),
  lastOdometer: NullableNumber,
});
export type Vehicle = v.InferOutput<typeof Vehicle>;

export const Company = v.object({
  id: v.string(),
  name: v.string(),
  country: v.string(),
  currency: v.string(),
  timeZone: v.string(),
  language: v.picklist(LANGUAGES),
  expenseLimit: v.string(),
  categoryLimits: v.optional(CategoryLimits),
  drivingRules: v.picklist(DRIVING_RULES),
  /** Every invoice needs a photo of its signed stub. A shipper can also require that of its own. */
  requiresStubs: v.optional(v.boolean()),
  /** A note with every invoice's signed stub needs no signature on the screen. */
  stubIsSignature: v.optional(v.boolean()),
  /** During a trip, phones report their position from behind other apps too. */
  tracksTrips: v.optional(v.boolean()),
  /** Receivers get a tracking link by SMS when their trip starts. */
  sendsTrackingLinks: v.optional(v.boolean()),
  /** A picture or a message that was fetched before this may since have been erased. */
  lastErasureAt: v.nullish(v.string()),
});
export type Company = v.InferOutput<typeof Company>;

export const Profile = v.object({
  driver: Driver,
  vehicle: v.nullable(Vehicle),
  company: Company,
  /** What the company's own map regions cover. Left out if it has none. */
  streets: v.optional(MapManifest),
  /** Then invoices that name no shipper must not share a photo of their stubs. */
  hasSeveralShippers: v.optional(v.boolean()),
});
export type Profile = v.InferOutput<typeof Profile>;

export const TowerSession = v.object({
  account: v.object({
    id: v.string(),
    name: v.string(),
    email: v.string(),
    role: v.picklist(STAFF_ROLES),
  }),
  company: Company,
});
export type TowerSession = v.InferOutput<typeof TowerSession>;

/** A browser's tabs share one cookie, so each Tower request names the account that its page belongs to. */
export const ACCOUNT_HEADER = 'x-haulnote-account';

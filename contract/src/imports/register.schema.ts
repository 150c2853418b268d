import * as v from 'valibot';
import { NullableString } from '../core/value.schema';
import { FieldChange } from './change.schema';
import { CommonReport, REGISTER_FIELD_GROUPS, StopCounts, type FieldGroups } from './import.schema';

/** The lists that a company keeps in sheets before it keeps them here. */
export const REGISTERS = ['drivers', 'vehicles', 'sites'] as const;
export type Register = (typeof REGISTERS)[number];

const { driver, vehicle, customer, site, address, hours, row } = REGISTER_FIELD_GROUPS;

/** What each register's columns can hold. A driver's row may hold their vehicle too. */
export const REGISTER_COLUMNS: Record<Register, FieldGroups> = {
  drivers: { driver, vehicle, row },
  vehicles: { vehicle, row },
  sites: { customer, site, address, hours, row },
};

export const EntryKind = v.picklist(['driver', 'vehicle', 'site', 'customer']);
export type EntryKind = v.InferOutput<typeof EntryKind>;

export const RegisterChange = v.object({
  ...FieldChange.entries,
  /** Of the driver, vehicle, site or customer. */
  name: v.string(),
  /** What tells it from a namesake. */
  detail: NullableString,
});
export type RegisterChange = v.InferOutput<typeof RegisterChange>;

export const EntryReport = v.object({
  action: v.keyof(StopCounts),
  /** As read, by field. Receiving hours are their periods as JSON. */
  values: v.record(v.string(), v.optional(v.string())),
});
export type EntryReport = v.InferOutput<typeof EntryReport>;

export const EntryList = v.object({
  kind: EntryKind,
  ...StopCounts.entries,
  entries: v.array(EntryReport),
});
export type EntryList = v.InferOutput<typeof EntryList>;

export const RegisterReport = v.object({
  ...CommonReport.entries,
  /** A resemblance that is added as new is listed, and counts as no change. */
  changes: v.array(RegisterChange),
  /** One for each kind of entry that the files hold. */
  lists: v.array(EntryList),
});
export type RegisterReport = v.InferOutput<typeof RegisterReport>;

import type { AUDIT_SUBJECTS } from '@haulnote/contract/audit/audit-action';
import type { CompanyAuditEntry } from '@haulnote/contract/audit/audit.route';
import { toWallTime } from '@haulnote/contract/core/company-time.util';
import { pathOfDay } from '../timesheets';

export type AuditSubject = (typeof AUDIT_SUBJECTS)[number];

type PathOf = (entry: CompanyAuditEntry, timeZone: string) => string;

const foundIn =
  (list: string): PathOf =>
  ({ record, subjectLabel }) =>
    `${list}?${new URLSearchParams({ q: record.listedAs ?? subjectLabel })}`;

const closingOfTrip: PathOf = ({ tripId }) => `/trips/${tripId}/closing`;

/** Where each kind of record is shown. A new kind does not compile until its lines lead somewhere. */
export const RECORD_PATHS: Record<AuditSubject, PathOf> = {
  trip: ({ subjectId }) => `/trips/${subjectId}`,
  invoice: ({ subjectId }) => `/invoices/${subjectId}`,
  pack: () => '/invoices/packs',
  stop: ({ subjectId }) => `/deliveries/${subjectId}`,
  import: () => '/trips',
  expense: ({ subjectId }) => `/expenses?expense=${subjectId}`,
  // Release 1.0.0 kept only the trip's code.
  advance: (entry, zone) =>
    entry.tripId ? `/trips/${entry.tripId}` : foundIn('/trips')(entry, zone),
  payment: closingOfTrip,
  check_in: closingOfTrip,
  return: closingOfTrip,
  journey_event: ({ record: { ownerId, at } }, zone) =>
    ownerId && at ? pathOfDay(ownerId, toWallTime(at, zone).slice(0, 10)) : '/timesheets',
  deviation: ({ subjectId }) => `/deviations?status=closed&deviation=${subjectId}`,
  driver: foundIn('/drivers'),
  operator: foundIn('/settings/operators'),
  vehicle: foundIn('/vehicles'),
  customer: ({ subjectId }) => `/customers/${subjectId}`,
  site: ({ record }) => `/customers/${record.ownerId ?? ''}`,
  shipper: foundIn('/shippers'),
  map_region: () => '/settings/maps',
  occurrence_type: ({ subjectId }) => `/settings/occurrence-types?q=${subjectId}`,
  company: () => '/settings',
  company_key: () => '/erp-keys',
  person: () => '/settings/personal-data',
};

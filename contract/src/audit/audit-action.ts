export const AUDIT_SUBJECTS = [
  'trip',
  'stop',
  'import',
  'expense',
  'advance',
  'journey_event',
  'deviation',
  'driver',
  'operator',
  'vehicle',
  'customer',
  'site',
  'shipper',
  'occurrence_type',
  'company',
  'company_key',
] as const;

export const AUDIT_VERBS = [
  'created',
  'updated',
  'removed',
  'moved',
  'reassigned',
  'cancelled',
  'reopened',
  'made_to_stand',
  'closed',
  'approved',
  'rejected',
  'corrected',
  'deactivated',
  'reactivated',
  'password_reset',
  'revoked',
] as const;

export type AuditAction = `${(typeof AUDIT_SUBJECTS)[number]}.${(typeof AUDIT_VERBS)[number]}`;

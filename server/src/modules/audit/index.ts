export { audit, type AuditEntry, type AuditValues } from './audit.service';

import { AuditFilter, type CompanyAuditEntry } from '@haulnote/contract/audit/audit.route';
import { useFilteredList, type FilteredList } from '../../../../shared/lists/list.hook';
import { auditRepository } from '../../audit.repository';

export const useAuditViewModel = (): FilteredList<AuditFilter, CompanyAuditEntry> =>
  useFilteredList(auditRepository.list, AuditFilter);

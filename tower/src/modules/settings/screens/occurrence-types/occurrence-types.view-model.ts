import {
  OccurrenceFilter,
  type CompanyOccurrenceType,
} from '@haulnote/contract/company/company.schema';
import { useEditableList, type EditableList } from '../../../../shared/lists/list.hook';
import { occurrenceTypesRepository } from '../../occurrence-types.repository';

export const useOccurrenceTypesViewModel = (): EditableList<
  OccurrenceFilter,
  CompanyOccurrenceType
> => useEditableList(occurrenceTypesRepository.list, OccurrenceFilter);

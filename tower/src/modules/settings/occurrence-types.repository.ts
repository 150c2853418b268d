import {
  createOccurrenceType,
  listCompanyOccurrenceTypes,
  updateOccurrenceType,
} from '@haulnote/contract/company/company.route';
import { defineRead, defineWrite } from '../../core/repository';

export const occurrenceTypesRepository = {
  list: defineRead(listCompanyOccurrenceTypes, ['occurrence-types']),
  create: defineWrite(createOccurrenceType),
  edit: defineWrite(updateOccurrenceType),
};

import {
  createOccurrenceType,
  listOccurrenceRecords,
  updateOccurrenceType,
} from '@haulnote/contract/company/company.route';
import { defineRead, defineWrite } from '../../core/repository';

export const occurrenceTypesRepository = {
  list: defineRead(listOccurrenceRecords, ['occurrence-types']),
  create: defineWrite(createOccurrenceType),
  edit: defineWrite(updateOccurrenceType),
};

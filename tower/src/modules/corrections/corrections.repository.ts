import { listCompanyOccurrenceTypes } from '@haulnote/contract/company/company.route';
import {
  correctOdometer,
  enterNote,
  enterStub,
  enterTripEnd,
  replaceOfficeNote,
} from '@haulnote/contract/corrections/correction.route';
import { defineRead, defineWrite } from '../../core/repository';

export const correctionsRepository = {
  occurrenceTypes: defineRead(listCompanyOccurrenceTypes, ['occurrence-types']),
  correctOdometer: defineWrite(correctOdometer),
  endTrip: defineWrite(enterTripEnd),
  recordDelivery: defineWrite(enterNote),
  attachStub: defineWrite(enterStub),
  replaceNote: defineWrite(replaceOfficeNote),
};

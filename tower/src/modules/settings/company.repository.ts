import { listTimeZones, updateCompany } from '@haulnote/contract/company/company.route';
import { defineRead, defineWrite } from '../../core/repository';

export const companyRepository = {
  timeZones: defineRead(listTimeZones, []),
  edit: defineWrite(updateCompany),
};

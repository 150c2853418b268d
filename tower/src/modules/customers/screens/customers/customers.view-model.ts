import { CustomerFilter, type CustomerSummary } from '@haulnote/contract/customers/customer.schema';
import { useEditableList, type EditableList } from '../../../../shared/lists/list.hook';
import { customersRepository } from '../../customers.repository';

export const useCustomersViewModel = (): EditableList<CustomerFilter, CustomerSummary> =>
  useEditableList(customersRepository.list, CustomerFilter);

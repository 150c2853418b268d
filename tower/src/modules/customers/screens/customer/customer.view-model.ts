import { CustomerFilter, type CompanyCustomer } from '@haulnote/contract/customers/customer.schema';
import type { CompanySite } from '@haulnote/contract/customers/site.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { useUrlFilters } from '../../../../shared/hooks/url-filters.hook';
import {
  useRowDialog,
  type EditableList,
  type RowDialog,
} from '../../../../shared/lists/list.hook';
import { customersRepository } from '../../customers.repository';
import { sitesRepository } from '../../sites.repository';

interface CustomerViewModel extends RowDialog<CompanyCustomer> {
  query: UseQueryResult<CompanyCustomer>;
  sites: EditableList<CustomerFilter, CompanySite>;
}

export const useCustomerViewModel = (): CustomerViewModel => {
  const params = { id: useParams().id ?? '' };
  const [filters, setFilters] = useUrlFilters(CustomerFilter);
  const page = useLiveQuery(sitesRepository.list, { params, query: filters });
  return {
    ...useRowDialog<CompanyCustomer>(),
    query: useLiveQuery(customersRepository.one, { params }),
    sites: { filters, setFilters, page, ...useRowDialog<CompanySite>() },
  };
};

import type { KnownCustomer } from '@haulnote/contract/planning/stop.schema';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { Select, type ComboboxItem } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { useIdentifiers, useText } from '../../../shared/i18n/text.hook';
import { customersRepository, useCustomerSuggestions } from '../../customers';
import { deliveriesText } from '../deliveries.locales';

export const CustomerSelect = ({
  id,
  onChange,
}: {
  id: string | undefined;
  onChange(id: string | null): void;
}): ReactNode => {
  const t = useText(deliveriesText);
  const written = useIdentifiers();
  // The branches of a chain share a name, and so do namesakes without a tax id.
  const toOption = (customer: KnownCustomer): ComboboxItem => ({
    value: customer.id,
    label: [customer.name, written.taxId(customer.taxId) || customer.addressText]
      .filter(Boolean)
      .join(' · '),
  });
  const [typed, setTyped] = useState('');
  const matches = useCustomerSuggestions(typed);
  const { data: chosen = [] } = useLiveQuery(
    customersRepository.suggestions,
    { query: { id } },
    {
      enabled: id !== undefined,
    },
  );
  const unlisted = chosen.filter(customer => !matches.some(match => match.id === customer.id));
  return (
    <Select
      flex="1 1 150px"
      maw={300}
      searchable
      clearable
      aria-label={useText(stopText)('customer')}
      placeholder={t('allCustomers')}
      nothingFoundMessage={t('customerHint')}
      clearButtonProps={{ 'aria-label': useText(commonText)('clear') }}
      comboboxProps={{ width: 380, position: 'bottom-start' }}
      data={[...matches, ...unlisted].map(toOption)}
      filter={() => matches.map(toOption)}
      value={id ?? null}
      onInput={({ currentTarget }) => setTyped(currentTarget.value)}
      onChange={onChange}
    />
  );
};

import type { SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { rowText } from '../../../shared/lists/row.locales';
import { SearchSelect } from '../../../shared/ui/search-select.component';
import { driversRepository } from '../drivers.repository';

export const DriverSelect = (props: SelectProps & { withInactive?: boolean }): ReactNode => {
  const t = useText(rowText);
  return (
    <SearchSelect
      {...props}
      list={driversRepository.choices}
      one={driversRepository.one}
      toOption={({ id, name, email, active }) => ({
        value: id,
        label: name,
        hint: active ? email : t('inactive'),
      })}
    />
  );
};

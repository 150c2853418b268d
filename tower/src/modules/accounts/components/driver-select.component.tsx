import type { SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { SearchSelect } from '../../../shared/ui/search-select.component';
import { driversRepository } from '../drivers.repository';

export const DriverSelect = (props: SelectProps): ReactNode => (
  <SearchSelect
    {...props}
    list={driversRepository.choices}
    one={driversRepository.one}
    toOption={({ id, name, email }) => ({ value: id, label: name, hint: email })}
  />
);

import type { SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { SearchSelect } from '../../../shared/ui/search-select.component';
import { vehiclesRepository } from '../vehicles.repository';

export const VehicleSelect = (props: SelectProps): ReactNode => (
  <SearchSelect
    {...props}
    list={vehiclesRepository.list}
    one={vehiclesRepository.one}
    toOption={({ id, plate, model }) => ({ value: id, label: plate, hint: model })}
  />
);

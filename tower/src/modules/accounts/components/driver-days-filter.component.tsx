import { defineText } from '@haulnote/presentation/text/translate';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { DaysFilter, type Days, type FilterProps } from '../../../shared/ui/days-filter.component';
import { DriverSelect } from './driver-select.component';

const filterText = defineText('driverFilter', {
  en: { driver: 'Driver', allDrivers: 'All drivers' },
  pt: { driver: 'Motorista', allDrivers: 'Todos os motoristas' },
  es: { driver: 'Conductor', allDrivers: 'Todos los conductores' },
});

export const DriverDaysFilter = (props: FilterProps<Days & { driverId?: string }>): ReactNode => {
  const t = useText(filterText);
  return (
    <>
      <DriverSelect
        clearable
        withInactive
        aria-label={t('driver')}
        placeholder={t('allDrivers')}
        value={props.filters.driverId}
        onChange={driverId => props.setFilters({ driverId })}
      />
      <DaysFilter {...props} />
    </>
  );
};

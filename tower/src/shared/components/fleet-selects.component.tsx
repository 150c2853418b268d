import type { DriverRecord } from '@haulnote/contract/accounts/account.schema';
import { getDriver, listDrivers } from '@haulnote/contract/accounts/driver.route';
import { getVehicle, listVehicles } from '@haulnote/contract/vehicles/vehicle.route';
import type { VehicleRecord } from '@haulnote/contract/vehicles/vehicle.schema';
import { Select, Text, type SelectProps } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useLiveQuery } from '../hooks/live-query.hook';
import { useSettledText } from '../hooks/settled-text.hook';
import { commonText } from '../i18n/common.locales';
import { describeError } from '../i18n/describe-error.util';
import { useText } from '../i18n/text.hook';
import { fleetText } from './fleet.locales';

const SOURCES = {
  drivers: { list: listDrivers, one: getDriver, topic: 'accounts' },
  vehicles: { list: listVehicles, one: getVehicle, topic: 'vehicles' },
} as const;

const toOption = (row: DriverRecord | VehicleRecord) =>
  'plate' in row
    ? { value: row.id, label: row.plate, hint: row.model }
    : { value: row.id, label: row.name, hint: row.email };

/** Searches on the server, since a fleet may be far longer than a page. */
const FleetSelect = ({ of, ...props }: SelectProps & { of: keyof typeof SOURCES }): ReactNode => {
  const t = useText(fleetText);
  const common = useText(commonText);
  const { list, one, topic } = SOURCES[of];
  const [typed, setTyped] = useState('');
  const q = useSettledText(typed);
  const found = useLiveQuery(list, { query: { q, status: 'active' } }, [topic]);
  const matches = found.data?.rows.map(toOption) ?? [];

  // The chosen one needs its label even when it is inactive or on another page.
  const id = props.value ?? '';
  const isUnlisted = id !== '' && !matches.some(({ value }) => value === id);
  const chosen = useLiveQuery(one, { params: { id } }, [topic], { enabled: id !== '' }).data;
  const more = found.data?.next ? [{ value: 'more', label: t('more'), disabled: true }] : [];

  return (
    <Select
      searchable
      allowDeselect={false}
      data={[...matches, ...(isUnlisted && chosen ? [toOption(chosen)] : [])]}
      filter={() => [...matches, ...more]}
      onInput={({ currentTarget }) => setTyped(currentTarget.value)}
      onDropdownClose={() => setTyped('')}
      nothingFoundMessage={
        found.error ? describeError(found.error) : common(found.data ? 'noMatch' : 'loading')
      }
      clearButtonProps={{ 'aria-label': common('clear') }}
      renderOption={({ option, checked }) => (
        <Text fw={checked ? 700 : 500} truncate>
          {option.label}{' '}
          <Text span size="xs" c="dimmed" ml="xs">
            {matches.find(({ value }) => value === option.value)?.hint}
          </Text>
        </Text>
      )}
      {...props}
      value={props.value || null}
    />
  );
};

export const DriverSelect = (props: SelectProps): ReactNode => (
  <FleetSelect of="drivers" {...props} />
);

export const VehicleSelect = (props: SelectProps): ReactNode => (
  <FleetSelect of="vehicles" {...props} />
);

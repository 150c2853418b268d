import { Select, type ComboboxItem, type SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { useAllShippers, useShipperName } from '../hooks/shippers.hook';

/** `first` are choices that are no shipper. */
export const ShipperSelect = ({
  first = [],
  ...props
}: SelectProps & { first?: ComboboxItem[] }): ReactNode => {
  const common = useText(commonText);
  const nameOf = useShipperName();
  const shippers = useAllShippers();
  // The plants of one maker share its name.
  const options = shippers.map(({ id, name, taxId }, index) => {
    const hasNamesake =
      name && [shippers[index - 1], shippers[index + 1]].some(other => other?.name === name);
    return {
      value: id,
      label: hasNamesake ? `${name} · ${nameOf({ name: '', taxId })}` : nameOf({ name, taxId }),
    };
  });
  return (
    <Select
      searchable
      allowDeselect={false}
      limit={100}
      data={[...first, ...options]}
      nothingFoundMessage={common('noMatch')}
      clearButtonProps={{ 'aria-label': common('clear') }}
      {...props}
      value={props.value || null}
    />
  );
};

import type { ImportField } from '@haulnote/contract/imports/import.schema';
import type { EntryKind, EntryList, EntryReport } from '@haulnote/contract/imports/register.schema';
import { columnText } from '@haulnote/presentation/imports/column.locales';
import type { ReactNode } from 'react';
import { useIdentifiers, useText } from '../../../shared/i18n/text.hook';
import type { Column } from '../../../shared/ui/paged-table.component';
import { Pill } from '../../../shared/ui/pill.component';
import { TwoLines } from '../../../shared/ui/text.component';
import { useValueFormat } from '../hooks/value-format.hook';
import { ACTION_TONES } from '../import-outcome.rule';
import { registerText } from '../register.locales';
import { ShortTable } from './short-table.component';

/** Each column's field, and the one that stands below it. */
const FIELDS: Record<EntryKind, [ImportField, ImportField?][]> = {
  driver: [['driverName', 'email'], ['licenceNumber'], ['mobile'], ['vehiclePlate']],
  vehicle: [['vehiclePlate'], ['model'], ['capacityKg'], ['trackerId']],
  site: [
    ['siteName', 'taxId'],
    ['addressText', 'coordinates'],
    ['receivingHours', 'instructions'],
    ['phone', 'email'],
  ],
  customer: [['customerName'], ['taxId'], ['phone', 'email']],
};

/** The drivers, vehicles, sites or customers of an import, as they will stand after it. */
export const EntriesTable = ({ list }: { list: EntryList }): ReactNode => {
  const t = useText(registerText);
  const fieldName = useText(columnText);
  const formatValue = useValueFormat();
  const written = useIdentifiers();

  const show = ({ values }: EntryReport, field?: ImportField): string | undefined => {
    const value = field && values[field];
    if (!field || !value) return undefined;
    return field === 'addressText' ? written.address(value) : formatValue(field, value);
  };
  const columns = FIELDS[list.kind]
    .filter(fields =>
      list.entries.some(({ values }) => fields.some(field => field && values[field])),
    )
    .map(([field, below], index): Column<EntryReport> => ({
      title: fieldName(field),
      render: entry => (
        <TwoLines fw={index === 0 ? 600 : undefined} detail={show(entry, below)}>
          {show(entry, field) ?? '—'}
        </TwoLines>
      ),
    }));
  columns.push({
    title: t('status'),
    width: 140,
    render: ({ action }) => <Pill tone={ACTION_TONES[action]}>{t(action)}</Pill>,
  });
  return (
    <ShortTable
      rows={list.entries}
      columns={columns}
      total={list.added + list.updated + list.kept}
    />
  );
};

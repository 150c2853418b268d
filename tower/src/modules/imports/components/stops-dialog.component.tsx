import type { StopReport, TripReport } from '@haulnote/contract/imports/import.schema';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Dialog } from '../../../shared/ui/dialog.component';
import type { Column } from '../../../shared/ui/paged-table.component';
import { Pill } from '../../../shared/ui/pill.component';
import { TwoLines } from '../../../shared/ui/text.component';
import { ACTION_TONES } from '../import-outcome.rule';
import { importsText } from '../imports.locales';
import { ShortTable } from './short-table.component';

export const StopsDialog = ({
  trip,
  onClose,
}: {
  trip: TripReport;
  onClose(): void;
}): ReactNode => {
  const t = useText(importsText);
  const format = useFormat();
  const columns: Column<StopReport>[] = [
    {
      title: t('customer'),
      render: stop => (
        <>
          <TwoLines fw={600} detail={stop.addressText}>
            {stop.customerName}
          </TwoLines>
          {stop.remarks && (
            <Text size="sm" fs="italic" maw={360} lineClamp={3} title={stop.remarks}>
              {stop.remarks}
            </Text>
          )}
        </>
      ),
    },
    {
      title: t('invoices'),
      render: stop => (
        <TwoLines fw={600} detail={t('items', { count: stop.itemCount })}>
          {stop.invoiceNumbers.join(', ')}
        </TwoLines>
      ),
    },
    {
      title: t('value'),
      align: 'right',
      render: stop => format.invoiceValue(stop) || '—',
    },
    {
      title: t('pin'),
      render: ({ pin }) =>
        pin === 'none' ? <Pill tone="unsent">{t('pin.none')}</Pill> : t(`pin.${pin}`),
    },
    {
      title: t('status'),
      render: ({ action }) => <Pill tone={ACTION_TONES[action]}>{t(`action.${action}`)}</Pill>,
    },
  ];
  return (
    <Dialog title={trip.code ?? t('stops')} size={960} onClose={onClose}>
      <ShortTable rows={trip.stops} columns={columns} total={trip.stops.length} />
    </Dialog>
  );
};

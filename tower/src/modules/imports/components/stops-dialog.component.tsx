import type { StopFate, StopReport, TripReport } from '@haulnote/contract/imports/import.schema';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import type { Tone } from '../../../shared/theme';
import { Dialog } from '../../../shared/ui/dialog.component';
import type { Column } from '../../../shared/ui/paged-table.component';
import { Pill } from '../../../shared/ui/pill.component';
import { importsText } from '../imports.locales';
import { ShortTable } from './short-table.component';

const FATE_TONES: Record<StopFate, Tone> = { added: 'done', updated: 'action', kept: 'neutral' };

const twoLines = (main: string, detail: string): ReactNode => (
  <>
    <Text fw={600}>{main}</Text>
    <Text size="xs" c="dimmed">
      {detail}
    </Text>
  </>
);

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
    { title: t('customer'), render: stop => twoLines(stop.customerName, stop.addressText) },
    {
      title: t('invoices'),
      render: stop =>
        twoLines(stop.invoiceNumbers.join(', ') || '—', t('items', { count: stop.itemCount })),
    },
    { title: t('value'), align: 'right', render: stop => format.money(stop.totalValue) },
    {
      title: t('pin'),
      render: ({ pin }) =>
        pin === 'none' ? <Pill tone="unsent">{t('pin.none')}</Pill> : t(`pin.${pin}`),
    },
    {
      title: t('status'),
      render: ({ fate }) => <Pill tone={FATE_TONES[fate]}>{t(`fate.${fate}`)}</Pill>,
    },
  ];
  return (
    <Dialog title={trip.code ?? t('stops')} size={960} onClose={onClose}>
      <ShortTable rows={trip.stops} columns={columns} total={trip.stops.length} />
    </Dialog>
  );
};

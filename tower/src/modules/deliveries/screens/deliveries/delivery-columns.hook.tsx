import { stopText } from '@haulnote/contract/planning/stop.locales';
import type { StopSummary } from '@haulnote/contract/planning/stop.schema';
import { Anchor, Checkbox, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { pathOfStop } from '../../../../shared/stops/stop-task.rule';
import { StopPill } from '../../../../shared/stops/whereabouts.component';
import type { Column } from '../../../../shared/ui/paged-table.component';
import { deliveriesText } from '../../deliveries.locales';
import type { Selection } from './deliveries.view-model';

const twoLines = (first: ReactNode, second: string | null): ReactNode => (
  <>
    <Text component="div" lineClamp={2} style={{ overflowWrap: 'anywhere' }}>
      {first || '—'}
    </Text>
    <Text size="xs" c="dimmed" lineClamp={1}>
      {second}
    </Text>
  </>
);

export const useDeliveryColumns = (selection: Selection | undefined): Column<StopSummary>[] => {
  const t = useText(deliveriesText);
  const label = useText(stopText);
  const format = useFormat();

  const tickColumn = ({ chosen, choose }: Selection): Column<StopSummary> => ({
    width: 40,
    render: stop => (
      <Checkbox
        radius="sm"
        aria-label={t('select', { name: stop.customerName })}
        checked={chosen.includes(stop)}
        onChange={({ target }) =>
          choose(target.checked ? [...chosen, stop] : chosen.filter(other => other !== stop))
        }
      />
    ),
  });
  return [
    ...(selection ? [tickColumn(selection)] : []),
    {
      title: label('customer'),
      render: stop =>
        twoLines(
          <Anchor component={Link} to={pathOfStop(stop)}>
            {stop.customerName}
          </Anchor>,
          stop.addressText,
        ),
    },
    {
      title: label('invoices'),
      width: 160,
      render: ({ invoiceNumbers, totalValue }) =>
        twoLines(
          invoiceNumbers.join(', '),
          invoiceNumbers.length > 0 ? format.money(totalValue) : null,
        ),
    },
    {
      title: label('status'),
      width: 220,
      render: stop => twoLines(<StopPill stop={stop} />, stop.occurrenceLabel ?? stop.receiverName),
    },
    {
      title: label('trip'),
      width: 170,
      render: ({ tripId, tripCode, driverName }) =>
        twoLines(
          tripId && (
            <Anchor component={Link} to={`/trips/${tripId}`}>
              {tripCode}
            </Anchor>
          ),
          driverName,
        ),
    },
    {
      title: label('plannedStart'),
      width: 190,
      render: ({ plannedAt, recordedAt }) =>
        twoLines(
          format.date(plannedAt),
          recordedAt && `${label('recorded')} ${format.dateTime(recordedAt)}`,
        ),
    },
  ];
};

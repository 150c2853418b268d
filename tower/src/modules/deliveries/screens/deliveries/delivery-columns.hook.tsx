import type { StopSummary } from '@haulnote/contract/planning/stop.schema';
import { correctionText } from '@haulnote/presentation/corrections/correction.locales';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { Anchor, Checkbox, Text } from '@mantine/core';
import { Link } from 'react-router';
import { useFormat, useIdentifiers, useText } from '../../../../shared/i18n/text.hook';
import type { Column } from '../../../../shared/ui/paged-table.component';
import { TwoLines } from '../../../../shared/ui/text.component';
import { pathOfStop, StopPill, useShortInvoices } from '../../../stops';
import { TripLink } from '../../../trips';
import { deliveriesText } from '../../deliveries.locales';
import type { Selection } from './deliveries.view-model';

export const useDeliveryColumns = (selection: Selection | undefined): Column<StopSummary>[] => {
  const t = useText(deliveriesText);
  const label = useText(stopText);
  const ofCorrection = useText(correctionText);
  const format = useFormat();
  const written = useIdentifiers();
  const shortInvoicesOf = useShortInvoices();

  const tickColumn = ({ chosen, choose }: Selection): Column<StopSummary> => ({
    width: 40,
    render: stop => (
      <Checkbox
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
      render: stop => (
        <TwoLines detail={written.address(stop.addressText)}>
          <Anchor component={Link} to={pathOfStop(stop)}>
            {stop.customerName}
          </Anchor>
        </TwoLines>
      ),
    },
    {
      title: label('invoices'),
      width: 160,
      render: ({ invoiceNumbers, ...stop }) => (
        <TwoLines detail={format.invoiceValue(stop)}>
          <Text lineClamp={2}>{invoiceNumbers.join(', ') || '—'}</Text>
        </TwoLines>
      ),
    },
    {
      title: label('status'),
      width: 220,
      render: stop => (
        <TwoLines
          detail={[
            stop.isEnteredByOffice && ofCorrection('byOffice'),
            shortInvoicesOf(stop),
            stop.occurrenceLabel ?? stop.receiverName,
          ]
            .filter(Boolean)
            .join(' · ')}
        >
          <StopPill stop={stop} />
        </TwoLines>
      ),
    },
    {
      title: label('trip'),
      width: 170,
      render: ({ tripId, tripCode, driverName }) => (
        <TwoLines detail={driverName}>
          {tripId && <TripLink id={tripId} code={tripCode} />}
        </TwoLines>
      ),
    },
    {
      title: label('plannedStart'),
      width: 190,
      render: ({ plannedAt, recordedAt }) => (
        <TwoLines detail={recordedAt && `${label('recorded')} ${format.dateTime(recordedAt)}`}>
          {format.date(plannedAt)}
        </TwoLines>
      ),
    },
  ];
};

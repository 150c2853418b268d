import type { SearchHits } from '@haulnote/contract/search/search.route';
import { tripStageOf } from '@haulnote/contract/trips/trip.rule';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import type { ReactNode } from 'react';
import { useFormat, useIdentifiers, useText } from '../../../shared/i18n/text.hook';
import { StatusPill } from '../../../shared/ui/pill.component';
import { pathOfStop, StopPill, useShortInvoices } from '../../stops';
import { searchText } from '../search.locales';

export interface Hit {
  to: string;
  title: string;
  details: (string | null | false)[];
  pill?: ReactNode;
}

/** The hits as they are listed, without the groups that have none. */
export const useHitGroups = (
  q: string,
  found: SearchHits | undefined,
): { label: string; hits: Hit[] }[] => {
  const t = useText(searchText);
  const label = useText(stopText);
  const format = useFormat();
  const written = useIdentifiers();
  const shortInvoicesOf = useShortInvoices();
  if (!found) return [];

  const stops = found.stops.map((stop): Hit => ({
    to: pathOfStop(stop),
    title: stop.customerName,
    details: [
      stop.invoiceNumbers.length > 0 &&
        label('invoice', { number: stop.invoiceNumbers.join(', ') }),
      shortInvoicesOf(stop),
      stop.tripCode,
      format.date(stop.recordedAt ?? stop.plannedAt),
    ],
    pill: <StopPill stop={stop} />,
  }));
  const trips = found.trips.map((trip): Hit => ({
    to: `/trips/${trip.id}`,
    title: trip.code,
    details: [trip.vehiclePlate, trip.driverName, format.date(trip.plannedStart)],
    pill: <StatusPill status={tripStageOf(trip)} />,
  }));
  const lists: Hit[] = [
    ...(found.hasMoreStops ? [q] : []).map(name => ({
      to: `/deliveries?invoice=${encodeURIComponent(name)}`,
      title: t('ofInvoice', { name }),
      details: [],
    })),
    ...found.customers.map(({ id, name, taxId }) => ({
      to: `/deliveries?customerId=${id}`,
      title: t('ofCustomer', { name }),
      details: [written.taxId(taxId)],
    })),
    ...found.shippers.map(({ id, name, taxId }) => ({
      to: `/invoices?shipperId=${id}`,
      title: t('ofShipper', { name: name || written.taxId(taxId) }),
      details: [name && written.taxId(taxId)],
    })),
    ...found.vehicles.map(({ id, plate, model }) => ({
      to: `/trips?vehicleId=${id}`,
      title: t('ofVehicle', { name: plate }),
      details: [model],
    })),
  ];
  return [
    { label: t('stops'), hits: stops },
    { label: t('trips'), hits: trips },
    { label: t('lists'), hits: lists },
  ].filter(({ hits }) => hits.length > 0);
};

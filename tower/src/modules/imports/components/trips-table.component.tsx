import { fromWallTime, toWallTime } from '@haulnote/contract/core/company-time.util';
import type {
  ImportChoices,
  ImportReport,
  TripChoice,
  TripReport,
} from '@haulnote/contract/imports/import.schema';
import { Anchor, Group, Text, TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';
import type { Column } from '../../../shared/ui/paged-table.component';
import { Pill } from '../../../shared/ui/pill.component';
import { DriverSelect } from '../../accounts';
import { VehicleSelect } from '../../vehicles';
import { importsText } from '../imports.locales';
import { ShortTable } from './short-table.component';
import { StopsDialog } from './stops-dialog.component';
import { TripCodeInput } from './trip-code-input.component';

interface TripsTableProps {
  report: ImportReport;
  choices: ImportChoices['trips'];
  onChoose(key: string, choice: TripChoice): void;
}

// While its year is being typed, the input reports the years 2, 20 and 202.
const WHOLE_START = /^2\d{3}-/;

const ifTrip =
  (render: (trip: TripReport) => ReactNode) =>
  (trip: TripReport): ReactNode =>
    trip.kind === 'none' || trip.kind === 'waiting' ? '—' : render(trip);

/** The trips that the files hold, with an input wherever they leave something open. */
export const TripsTable = ({ report, choices, onChoose }: TripsTableProps): ReactNode => {
  const t = useText(importsText);
  const format = useFormat();
  const { timeZone } = useSession().company;
  const [shown, setShown] = useState<TripReport | null>(null);

  const inputOf = ({ key, unsettled }: TripReport, field: keyof TripChoice) => ({
    'aria-label': t(field),
    error: unsettled.includes(field),
    value: choices[key]?.[field] ?? '',
    onChange: (value: string | null | undefined) => onChoose(key, { [field]: value }),
  });

  const code = (trip: TripReport): ReactNode => (
    <Group gap="xs" wrap="nowrap">
      {trip.open.includes('code') ? (
        <TripCodeInput
          {...inputOf(trip, 'code')}
          flex={1}
          placeholder={trip.code ?? t(trip.kind === 'waiting' ? 'toPlan' : 'codeHint')}
        />
      ) : (
        <Text fw={700}>{trip.code ?? '—'}</Text>
      )}
      {trip.kind === 'existing' && <Pill tone="neutral">{t('existing')}</Pill>}
    </Group>
  );

  const vehicle = (trip: TripReport): ReactNode =>
    trip.open.includes('vehicleId') ? (
      <VehicleSelect
        {...inputOf(trip, 'vehicleId')}
        placeholder={trip.vehiclePlate ?? t('vehicleHint')}
      />
    ) : (
      (trip.vehiclePlate ?? '—')
    );

  const driver = (trip: TripReport): ReactNode => {
    if (!trip.open.includes('driverId'))
      return trip.driverName ?? <Text c="dimmed">{t('anyDriver')}</Text>;
    const input = inputOf(trip, 'driverId');
    return (
      <>
        <DriverSelect
          {...input}
          clearable
          placeholder={(input.error && trip.driverName) || t('anyDriver')}
        />
        {input.error && (
          <Anchor component="button" size="xs" onClick={() => input.onChange(null)}>
            {t('anyDriver')}
          </Anchor>
        )}
      </>
    );
  };

  const start = (trip: TripReport): ReactNode => {
    const { plannedStart } = trip;
    if (!trip.open.includes('plannedStart'))
      return plannedStart ? format.dateTime(plannedStart) : '—';
    const { value, onChange, ...input } = inputOf(trip, 'plannedStart');
    const wallTime = plannedStart ? toWallTime(value || plannedStart, timeZone) : '';
    return (
      <TextInput
        {...input}
        type="datetime-local"
        defaultValue={wallTime}
        onChange={({ target }) =>
          WHOLE_START.test(target.value) && onChange(fromWallTime(target.value, timeZone))
        }
        onBlur={({ target }) => (target.value = wallTime)}
      />
    );
  };

  const stops = (trip: TripReport): ReactNode => {
    const count = t('stopCount', { count: trip.added + trip.updated + trip.kept });
    return trip.stops.length === 0 ? (
      count
    ) : (
      <Anchor component="button" onClick={() => setShown(trip)}>
        {count}
      </Anchor>
    );
  };

  const columns: Column<TripReport>[] = [
    { title: t('code'), render: code },
    { title: t('vehicleId'), width: 170, render: vehicle },
    { title: t('driverId'), width: 290, render: ifTrip(driver) },
    { title: t('plannedStart'), width: 230, render: ifTrip(start) },
    { title: t('stops'), width: 130, align: 'right', render: stops },
  ];
  return (
    <>
      <ShortTable
        rows={report.trips}
        idOf={trip => trip.key}
        columns={columns}
        total={report.tripCount}
      />
      {shown && <StopsDialog trip={shown} onClose={() => setShown(null)} />}
    </>
  );
};

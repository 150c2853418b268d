import { tripStageOf } from '@haulnote/contract/trips/trip.rule';
import { Group, Select, Text, type ComboboxItem, type SelectProps } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useSettledText } from '../../../shared/hooks/settled-text.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { describeError } from '../../../shared/i18n/describe-error.util';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { StatusPill } from '../../../shared/ui/pill.component';
import { stopActionsText } from '../stop-actions.locales';
import { stopsRepository } from '../stops.repository';

export const OpenTripSelect = ({
  exceptId,
  onChange,
  ...props
}: SelectProps & { exceptId?: string | null }): ReactNode => {
  const t = useText(stopActionsText);
  const common = useText(commonText);
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<ComboboxItem | null>(null);
  const query = { status: 'open', q: useSettledText(typed) } as const;
  const { data, error } = useLiveQuery(stopsRepository.destinationTrips, { query });
  const trips = new Map(
    data?.rows.filter(({ id }) => id !== exceptId).map(trip => [trip.id, trip]),
  );
  const options = [...trips.values()].map(({ id, code }) => ({ value: id, label: code }));
  const emptyMessage = data ? t('noOpenTrip') : common('loading');

  const renderTrip = ({ option }: { option: ComboboxItem }): ReactNode => {
    const trip = trips.get(option.value);
    return (
      trip && (
        <Group flex={1} justify="space-between" wrap="nowrap">
          <div>
            <Text fw={600}>{trip.code}</Text>
            <Text size="xs">
              {[format.dateTime(trip.plannedStart), trip.vehiclePlate, trip.driverName]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </div>
          <StatusPill status={tripStageOf(trip)} />
        </Group>
      )
    );
  };

  return (
    <Select
      {...props}
      searchable
      allowDeselect={false}
      placeholder={t('tripHint')}
      data={chosen && !trips.has(chosen.value) ? [...options, chosen] : options}
      filter={() => options}
      renderOption={renderTrip}
      nothingFoundMessage={error ? describeError(error) : emptyMessage}
      onInput={({ currentTarget }) => setTyped(currentTarget.value)}
      onDropdownClose={() => setTyped('')}
      onChange={(id, option) => {
        setChosen(option);
        onChange?.(id, option);
      }}
    />
  );
};

import { LIMITS } from '@haulnote/contract/core/limits';
import { Autocomplete, Text, type AutocompleteProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useSettledText } from '../../../shared/hooks/settled-text.hook';
import { tripsRepository } from '../../trips';

/** Takes a new code, and offers the open trips to add to. */
export const TripCodeInput = (props: AutocompleteProps): ReactNode => {
  const [wasFocused, { open }] = useDisclosure();
  const q = useSettledText(props.value ?? '');
  const found = useLiveQuery(
    tripsRepository.list,
    { query: { status: 'open', q } },
    {
      enabled: wasFocused,
    },
  );
  const hints = new Map(
    found.data?.rows.map(trip => [
      trip.code,
      [trip.vehiclePlate, trip.driverName].filter(Boolean).join(' · '),
    ]),
  );
  return (
    <Autocomplete
      maxLength={LIMITS.shortText}
      data={[...hints.keys()]}
      filter={({ options }) => options}
      onFocus={open}
      renderOption={({ option }) => (
        <div>
          <Text fw={600}>{option.value}</Text>
          <Text size="xs" c="dimmed">
            {hints.get(option.value)}
          </Text>
        </div>
      )}
      {...props}
    />
  );
};

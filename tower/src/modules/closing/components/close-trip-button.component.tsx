import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { Pill } from '../../../shared/ui/pill.component';
import { statesOf, type ClosingState } from '../closing-state.rule';
import { closingText } from '../closing.locales';
import { closingRepository } from '../closing.repository';

const useClosingStates = (trip: Trip): ClosingState[] => {
  const params = { id: trip.id };
  const { data } = useLiveQuery(closingRepository.one, { params }, { enabled: !isOpen(trip) });
  return statesOf(trip, data);
};

export const ClosedBadge = ({ trip }: { trip: Trip }): ReactNode => {
  const t = useText(closingText);
  return useClosingStates(trip).includes('closed') && <Pill tone="done">{t('state.closed')}</Pill>;
};

export const CloseTripButton = ({ trip }: { trip: Trip }): ReactNode => {
  const t = useText(closingText);
  const states = useClosingStates(trip);
  const isDue = trip.status === 'finished' && states.some(state => state !== 'closed');
  return (
    !isOpen(trip) && (
      <Button
        component={Link}
        to={`/trips/${trip.id}/closing`}
        variant={isDue ? 'filled' : 'default'}
        leftSection={<IoCheckmarkDoneOutline size={18} aria-hidden />}
      >
        {t(states.includes('closed') ? 'seeClosing' : 'closeTrip')}
      </Button>
    )
  );
};

import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useText } from '../../../shared/i18n/text.hook';
import { closingText } from '../closing.locales';

export const CloseTripButton = ({ trip }: { trip: Trip }): ReactNode => {
  const t = useText(closingText);
  return (
    !isOpen(trip) && (
      <Button
        component={Link}
        to={`/trips/${trip.id}/closing`}
        variant={trip.status === 'finished' ? 'filled' : 'default'}
        leftSection={<IoCheckmarkDoneOutline size={18} aria-hidden />}
      >
        {t('closeTrip')}
      </Button>
    )
  );
};

import { Anchor, Chip } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoClose } from 'react-icons/io5';
import { Link } from 'react-router';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';

export const TripLink = ({ id, code }: { id: string; code: string | null }): ReactNode => (
  <Anchor
    component={Link}
    to={`/trips/${id}`}
    display="inline-block"
    maw={160}
    style={{ overflowWrap: 'break-word' }}
  >
    {code}
  </Anchor>
);

interface OneTripFilterProps {
  id: string | undefined;
  /** The list's rows, which know the trip's code. */
  rows?: readonly { tripId: string; tripCode: string }[];
  onClear(): void;
}

/** Shows that a link narrowed the list to one trip, and undoes that. */
export const OneTripFilter = ({ id, rows, onClear }: OneTripFilterProps): ReactNode => {
  const t = useText(commonText);
  return (
    id && (
      <Chip checked icon={<IoClose aria-hidden />} onChange={onClear}>
        {rows?.find(({ tripId }) => tripId === id)?.tripCode ?? t('oneTrip')}
      </Chip>
    )
  );
};

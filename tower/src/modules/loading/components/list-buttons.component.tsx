import { MOST_LOADING_LISTS } from '@haulnote/contract/loading/loading.route';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import { loadingText } from '@haulnote/presentation/loading/loading.locales';
import { Button, type ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoPrintOutline } from 'react-icons/io5';
import { useDownload } from '../../../shared/hooks/download.hook';
import { useText } from '../../../shared/i18n/text.hook';
import type { Slots } from '../../../shared/module.interface';
import { loadingRepository } from '../loading.repository';

const ListButton = ({ trips, ...button }: Slots['releaseActions'] & ButtonProps): ReactNode => {
  const { mutate, isPending } = useDownload(loadingRepository.list);
  const t = useText(loadingText);
  const print = (): void => {
    for (let first = 0; first < trips.length; first += MOST_LOADING_LISTS) {
      const [id = '', ...others] = trips
        .slice(first, first + MOST_LOADING_LISTS)
        .map(trip => trip.id);
      mutate({ params: { id }, query: { otherTripIds: others.join() || undefined } });
    }
  };
  return (
    <Button
      variant="default"
      flex="none"
      leftSection={<IoPrintOutline size={16} aria-hidden />}
      loading={isPending}
      onClick={print}
      {...button}
    >
      {t(trips.length > 1 ? 'lists' : 'list')}
    </Button>
  );
};

/** It gives way to the proof once the driver has recorded a stop. */
export const TripListButton = ({ trip }: Slots['tripActions']): ReactNode => {
  const isDelivering = trip.deliveries.some(({ notes }) =>
    notes.some(({ tripId }) => tripId === trip.id),
  );
  return isOpen(trip) && trip.deliveryCount > 0 && !isDelivering && <ListButton trips={[trip]} />;
};

export const ReleaseListsButton = ({ trips }: Slots['releaseActions']): ReactNode => (
  <ListButton trips={trips} size="xs" />
);

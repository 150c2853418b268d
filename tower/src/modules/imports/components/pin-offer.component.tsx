import { isLocated, type Point } from '@haulnote/contract/core/place.util';
import { offeredPinOf } from '@haulnote/contract/imports/pin-offer.rule';
import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoLocationOutline } from 'react-icons/io5';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useRequest } from '../../../shared/hooks/request.hook';
import { useText } from '../../../shared/i18n/text.hook';
import type { Slots } from '../../../shared/module.interface';
import { ConfirmDialog } from '../../../shared/ui/dialog.component';
import { showToast } from '../../../shared/ui/toast.util';
import { MapView } from '../../map';
import { importsText } from '../imports.locales';
import { importsRepository } from '../imports.repository';

const Offer = ({
  delivery,
  tripId,
  place,
}: Slots['deliveryActions'] & { tripId: string; place: Point }): ReactNode => {
  const t = useText(importsText);
  const [isAsking, { open, close }] = useDisclosure();
  const offers = useLiveQuery(importsRepository.pinOffers, { params: { id: tripId } });
  const keep = useRequest(importsRepository.keepPin, {
    onDone: () => {
      close();
      showToast(t('pinKept'));
    },
  });
  if (!offers.data?.deliveryIds.includes(delivery.id)) return null;

  const { lat, lng, sequence, customer } = delivery;
  const pins = [
    {
      id: 'planned',
      lat,
      lng,
      text: String(sequence),
      label: t('plannedPin'),
      tone: 'neutral' as const,
    },
    { id: 'delivered', ...place, text: '✓', label: t('deliveredHere'), tone: 'done' as const },
  ];
  return (
    <>
      <Button
        variant="default"
        size="xs"
        flex="none"
        leftSection={<IoLocationOutline size={16} aria-hidden />}
        onClick={open}
      >
        {t('keepPin')}
      </Button>
      {isAsking && (
        <ConfirmDialog
          title={t('keepPinTitle')}
          label={t('keepPin')}
          isBusy={keep.isPending}
          onConfirm={() => keep.mutate({ params: delivery })}
          onCancel={close}
        >
          <MapView label={t('deliveredHere')} height={220} pins={pins.filter(isLocated)} />
          <Text>{t('keepPinHint', { customer: customer.name })}</Text>
        </ConfirmDialog>
      )}
    </>
  );
};

/** Offers the place where the driver delivered as the pin for next time. */
export const PinOffer = ({ delivery }: Slots['deliveryActions']): ReactNode => {
  const place = offeredPinOf(delivery);
  return (
    place && delivery.tripId && <Offer delivery={delivery} tripId={delivery.tripId} place={place} />
  );
};

import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { usePhoneFormat } from '../../../shared/i18n/phone-format.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { Fact } from '../../../shared/ui/fact.component';
import { stopTrackingText } from '../stop-tracking.locales';
import { stopsRepository } from '../stops.repository';
import { TrackingLinkButton } from './tracking-link-button.component';

/** What an operator can give a receiver who asks where a pending stop is. */
export const StopTracking = ({ tripId, stopId }: { tripId: string; stopId: string }): ReactNode => {
  const t = useText(stopTrackingText);
  const formatPhone = usePhoneFormat();
  const { data } = useLiveQuery(stopsRepository.tracking, { params: { id: tripId } });
  const message = data?.messages.find(({ deliveryId }) => deliveryId === stopId);
  return (
    <>
      {data?.driverMobile && (
        <Fact label={t('driverMobile')}>
          <Anchor href={`tel:${data.driverMobile}`} inherit>
            {formatPhone(data.driverMobile)}
          </Anchor>
        </Fact>
      )}
      {message && <Fact label={t('message')}>{t(`message.${message.state}`)}</Fact>}
      <TrackingLinkButton stopId={stopId} />
    </>
  );
};

import { isLocated, type Point } from '@haulnote/contract/core/place.util';
import { stageOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import type { MapPin, MapProps } from '../../../../shared/device-views.interface';
import { usePermission, type Permission } from '../../../../shared/hooks/permission.hook';
import { useText } from '../../../../shared/i18n/text.hook';
import { statusTones, tones } from '../../../../shared/theme';
import { showToast } from '../../../../shared/ui/toast.component';
import { useDriverPosition } from '../../hooks/driver-position.hook';
import { useOwnStreets } from '../../hooks/own-streets.hook';
import { deliveriesMapText } from '../../map.locales';
import { tripFrame } from '../../trip-frame.rule';

interface DeliveriesMapViewModel {
  map: MapProps;
  location: Permission;
  unpinned: Delivery[];
  isListingUnpinned: boolean;
  listUnpinned(): void;
  closeUnpinned(): void;
  openStop(deliveryId: string): void;
  showTrip(): void;
  showPosition(): void;
}

const usePins = (deliveries: Delivery[]): MapPin[] => {
  const t = useText(deliveriesMapText);
  const term = useText(termText);
  return useMemo(
    () =>
      deliveries.filter(isLocated).map(delivery => {
        const { id, lat, lng, sequence, customer } = delivery;
        const stage = stageOf(delivery);
        const status = term(`status.${stage}`);
        return {
          id,
          lat,
          lng,
          text: String(sequence),
          label: t('pin', { number: sequence, customer: customer.name, status }),
          colour: tones[statusTones[stage]].solid,
        };
      }),
    [deliveries, t, term],
  );
};

/** Follows the trip when its pins move or the driver first comes near, and otherwise stays put. */
const useFrame = (pins: MapPin[], whole: Point[]): [Point[], (frame: Point[]) => void] => {
  const outline = useMemo(() => pins.map(({ lat, lng }) => [lat, lng]).join(), [pins]);
  const hasDriver = whole.length > pins.length;
  const [shown, setShown] = useState({ outline, hasDriver, frame: whole });
  if (shown.outline !== outline || (hasDriver && !shown.hasDriver)) {
    setShown({ outline, hasDriver, frame: whole });
  }
  return [shown.frame, frame => setShown({ ...shown, frame })];
};

export const useDeliveriesMapViewModel = ({
  id: tripId,
  deliveries,
}: Trip): DeliveriesMapViewModel => {
  const t = useText(deliveriesMapText);
  const navigation = useNavigation();
  const location = usePermission('location');
  const point = useDriverPosition(location.state === 'granted');
  const position = useMemo(() => point && { ...point, label: t('position') }, [point, t]);
  const pins = usePins(deliveries);
  const streets = useOwnStreets();
  const whole = tripFrame(pins, point);
  const [frame, setFrame] = useFrame(pins, whole);
  const [isListingUnpinned, setIsListingUnpinned] = useState(false);
  const unpinned = deliveries.filter(delivery => !isLocated(delivery));

  const openStop = useCallback(
    (deliveryId: string): void => {
      setIsListingUnpinned(false);
      navigation.navigate('DeliveryDetail', { tripId, deliveryId });
    },
    [navigation, tripId],
  );

  const showPosition = (): void => {
    if (point) setFrame([point]);
    else if (location.isMissing) location.remedy.onPress();
    else showToast(t('noFix'), 'failed');
  };

  return {
    map: { streets, pins, position, frame, onPinPress: openStop },
    location,
    unpinned,
    isListingUnpinned: isListingUnpinned && unpinned.length > 0,
    listUnpinned: () => setIsListingUnpinned(true),
    closeUnpinned: () => setIsListingUnpinned(false),
    openStop,
    showTrip: () => setFrame([...whole]),
    showPosition,
  };
};

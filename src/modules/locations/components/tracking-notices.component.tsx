import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { ignore } from '../../../core/async.util';
import { useWorkspace } from '../../../shared/app.context';
import { usePermission } from '../../../shared/hooks/permission.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { layout } from '../../../shared/theme';
import { Banner } from '../../../shared/ui/banner.component';
import { Button } from '../../../shared/ui/button.component';
import { Pill } from '../../../shared/ui/pill.component';
import { Sheet } from '../../../shared/ui/sheet.component';
import { Text } from '../../../shared/ui/text.component';
import { useAppSelector } from '../../../store/store.hook';
import { trackingDisclosed } from '../store/points.slice';
import { selectKnowsOfTracking, selectTracksTrips } from '../store/tracking.selector';
import { trackingText } from '../tracking.locales';

/** Tells the driver who is about to start a trip that it will be tracked. */
export const TrackingDisclosure = (): ReactNode => {
  const t = useText(trackingText);
  const { store } = useWorkspace();
  const tracksTrips = useAppSelector(selectTracksTrips);
  useEffect(() => {
    if (tracksTrips) store.dispatch(trackingDisclosed());
  }, [store, tracksTrips]);
  return tracksTrips && <Banner tone="action" icon="location-outline" text={t('disclosure')} />;
};

/** For a trip that was already running when it was handed over, or when tracking was turned on. */
const LateDisclosure = (): ReactNode => {
  const t = useText(trackingText);
  const { store } = useWorkspace();
  const location = usePermission('location');
  // A driver who took the trip over may never have been asked.
  const acknowledge = async (): Promise<void> => {
    if (location.state === 'askable') await location.request().catch(ignore);
    store.dispatch(trackingDisclosed());
  };
  // It waits until the driver is back from any form.
  if (!useIsFocused()) return null;
  return (
    <Sheet icon="location-outline" title={t('title')} onClose={acknowledge}>
      <Text centred>{t('disclosure')}</Text>
      <Button label={t('understood')} onPress={acknowledge} />
    </Sheet>
  );
};

const TrackingPill = (): ReactNode => {
  const t = useText(trackingText);
  if (usePermission('location').state !== 'granted') return null;
  return (
    <View style={layout.row}>
      <Pill tone="action" icon="location-outline" label={t('isOn')} />
    </View>
  );
};

/** For the screen of the trip in progress. */
export const TrackingStatus = (): ReactNode => {
  const tracksTrips = useAppSelector(selectTracksTrips);
  const knowsOfTracking = useAppSelector(selectKnowsOfTracking);
  if (!tracksTrips) return null;
  return knowsOfTracking ? <TrackingPill /> : <LateDisclosure />;
};

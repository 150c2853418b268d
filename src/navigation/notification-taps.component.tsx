import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { selectActiveTrip } from '../modules/catalog';
import { useWorkspace } from '../shared/app.context';

/** Opens the screen that a tapped notification is about. Mount it once the navigator is ready. */
export const NotificationTaps = (): null => {
  const navigation = useNavigation();
  const { device, store } = useWorkspace();
  useEffect(
    () =>
      device.notifications.onOpen(topic => {
        const tripId = selectActiveTrip(store.getState())?.id;
        if (topic === 'chat') navigation.navigate('Chat');
        else if (tripId)
          navigation.navigate(topic === 'trip' ? 'TripDetail' : 'Journey', { tripId });
      }),
    [device, navigation, store],
  );
  return null;
};

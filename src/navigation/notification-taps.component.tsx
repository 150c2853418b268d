import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWorkspace } from '../shared/app.context';
import { selectActiveTrip } from '../store/trips/trips.selector';

/** Opens the screen that a tapped notification is about. Mount it once the navigator is ready. */
export const NotificationTaps = (): null => {
  const navigation = useNavigation();
  const { device, store } = useWorkspace();
  useEffect(
    () =>
      device.notifications.onOpen(topic => {
        const tripId = selectActiveTrip(store.getState())?.id;
        if (topic === 'chat') navigation.navigate('Chat');
        else if (tripId) navigation.navigate('Journey', { tripId });
      }),
    [device, navigation, store],
  );
  return null;
};

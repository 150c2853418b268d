import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { StackNavigation } from '../../../navigation/routes';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Button } from '../../../shared/ui/button.component';
import { useAppSelector } from '../../../store/store.hook';
import { selectActiveTrip } from '../../catalog';
import { tripsText } from '../trips.locales';

/** The button that moves a trip to its next status. */
export const TripAction = ({ trip }: { trip: Trip }): ReactNode => {
  const t = useText(tripsText);
  const navigation = useNavigation<StackNavigation>();
  const activeTripId = useAppSelector(state => selectActiveTrip(state)?.id);
  const [wasBlocked, setWasBlocked] = useState(false);
  const tripId = trip.id;

  if (trip.status === 'finished') {
    return (
      <Button
        variant="outline"
        icon="receipt-outline"
        label={t('summary')}
        onPress={() => navigation.navigate('Settlement', { tripId })}
      />
    );
  }
  if (trip.status === 'in_progress') {
    return (
      <Button
        icon="flag-outline"
        label={t('endTrip')}
        onPress={() => navigation.navigate('Odometer', { tripId, step: 'end' })}
      />
    );
  }
  return (
    <>
      {wasBlocked && activeTripId ? (
        <Banner
          tone="failed"
          text={t('finishCurrentFirst')}
          action={{
            label: t('openCurrent'),
            onPress: () => navigation.replace('TripDetail', { tripId: activeTripId }),
          }}
        />
      ) : null}
      <Button
        icon="play-outline"
        label={t('startTrip')}
        onPress={() =>
          activeTripId
            ? setWasBlocked(true)
            : navigation.navigate('Odometer', { tripId, step: 'start' })
        }
      />
    </>
  );
};

import { inChosenOrder } from '@haulnote/contract/arrivals/tap.rule';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StackNavigation } from '../../../navigation/routes';
import { useText } from '../../../shared/i18n/text.hook';
import { layout, space } from '../../../shared/theme';
import { Button } from '../../../shared/ui/button.component';
import { ArrivalButton } from './arrival-button.component';
import { useStopTap, type StopOnTrip } from './stop-tap.hook';
import { stopTapText } from './stop-tap.locales';

/** For the screen of a stop that needs a visit: choosing it as the next one, and "Arrived". */
export const StopTaps = ({ trip, delivery }: StopOnTrip): ReactNode => {
  const t = useText(stopTapText);
  const navigation = useNavigation<StackNavigation>();
  const tap = useStopTap({ trip, delivery });
  const isNext = inChosenOrder(trip)[0]?.id === delivery.id;

  const choose = async (): Promise<void> => {
    const justRecorded = await tap('next');
    if (justRecorded) navigation.popTo('TripDetail', { tripId: trip.id, justRecorded });
  };

  return (
    <View style={styles.row}>
      {!isNext && (
        <Button
          variant="outline"
          icon="arrow-up-outline"
          label={t('goNext')}
          style={layout.fill}
          onPress={choose}
        />
      )}
      <ArrivalButton trip={trip} delivery={delivery} />
    </View>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.sm } });

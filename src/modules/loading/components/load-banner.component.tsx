import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { describeLoad } from '@haulnote/presentation/loading/load-wording.util';
import { loadStateText } from '@haulnote/presentation/loading/load-state.locales';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { useAppSelector } from '../../../store/store.hook';
import { selectIsWithdrawn } from '../../catalog';
import { loadCheckText } from '../load-check.locales';

export const LoadBanner = ({ trip }: { trip: Trip }): ReactNode => {
  const t = useText(loadCheckText);
  const navigation = useNavigation();
  const isWithdrawn = useAppSelector(state => selectIsWithdrawn(state, trip.id));
  const load = describeLoad(trip, useText(loadStateText));
  if (!load || isWithdrawn) return null;
  const again = {
    label: t('again'),
    onPress: () => navigation.navigate('LoadCheck', { tripId: trip.id }),
  };
  return <Banner {...load} icon="cube-outline" action={load.tone === 'done' ? undefined : again} />;
};

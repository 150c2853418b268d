import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Section } from '../../../shared/ui/card.component';
import { Row, RowGroup } from '../../../shared/ui/row.component';
import { useAppSelector } from '../../../store/store.hook';
import { selectFormerTrips } from '../../catalog';
import { formerTripsText } from '../former-trips.locales';

/** The way to the settlement of each trip that was taken from the driver. */
export const FormerTrips = (): ReactNode => {
  const t = useText(formerTripsText);
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Section title={t('title')}>
      <RowGroup>
        {useAppSelector(selectFormerTrips).map(({ id, code, plannedStart }) => (
          <Row
            key={id}
            icon="swap-horizontal-outline"
            label={format.date(plannedStart)}
            value={t('settlement', { code })}
            onPress={() => navigation.navigate('Settlement', { tripId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

import type { Trip } from '@haulnote/contract/trips/trip.schema';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../../shared/i18n/text.hook';
import { layout, palette, radius, space } from '../../../shared/theme';
import { Button } from '../../../shared/ui/button.component';
import { Card } from '../../../shared/ui/card.component';
import { IconButton } from '../../../shared/ui/icon-button.component';
import { Text } from '../../../shared/ui/text.component';
import { DraftMark } from '../../sync-status';
import { ArrivalButton } from '../arrival/arrival-button.component';
import { StopBriefing } from '../arrival/stop-briefing.component';
import { useContact } from '../hooks/contact.hook';
import { StopMark } from '../notices/news-marks.component';
import { stopText } from '../stop.locales';
import { tripsText } from '../trips.locales';
import { NumberSheet } from './number-sheet.component';
import { StopHeading, type StopProps } from './stop-heading.component';

interface NextStopProps extends StopProps {
  trip: Trip;
  stopsLeft: number;
  onRecord(deliveryId: string): void;
}

export const NextStop = ({
  trip,
  delivery,
  stopsLeft,
  onOpen,
  onRecord,
}: NextStopProps): ReactNode => {
  const t = useText(stopText);
  const trips = useText(tripsText);
  const contact = useContact(delivery);
  return (
    <Card style={styles.card}>
      <View style={layout.wrap}>
        <Text variant="section" colour={palette.link}>
          {trips('nextStop')}
        </Text>
        <Text variant="label">{trips('left', { count: stopsLeft })}</Text>
        <ArrivalButton key={delivery.id} trip={trip} delivery={delivery} isCompact />
      </View>
      <StopHeading
        delivery={delivery}
        onOpen={onOpen}
        isBrief
        mark={<StopMark delivery={delivery} />}
      >
        <StopBriefing delivery={delivery} />
      </StopHeading>
      <DraftMark deliveryId={delivery.id} />
      <View style={styles.actions}>
        <IconButton
          icon="navigate-outline"
          label={t('navigate')}
          colour={palette.link}
          style={styles.outlined}
          onPress={contact.navigate}
        />
        {contact.hasPhone && (
          <IconButton
            icon="call-outline"
            label={t('call')}
            colour={palette.link}
            style={styles.outlined}
            onPress={contact.call}
          />
        )}
        <Button label={t('record')} style={styles.record} onPress={() => onRecord(delivery.id)} />
      </View>
      {contact.choice && <NumberSheet {...contact.choice} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, borderColor: palette.focus, borderWidth: 1.5 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  record: { flexGrow: 1, flexShrink: 1 },
  outlined: {
    width: 54,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
  },
});

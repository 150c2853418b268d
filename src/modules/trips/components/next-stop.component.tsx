import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../../shared/i18n/text.hook';
import { layout, palette, space } from '../../../shared/theme';
import { Button } from '../../../shared/ui/button.component';
import { Card } from '../../../shared/ui/card.component';
import { Text } from '../../../shared/ui/text.component';
import { useContact } from '../hooks/contact.hook';
import { stopText } from '../stop.locales';
import { tripsText } from '../trips.locales';
import { StopHeading, type StopProps } from './stop-heading.component';

export const NextStop = ({
  delivery,
  onOpen,
  onRecord,
}: StopProps & { onRecord(deliveryId: string): void }): ReactNode => {
  const t = useText(stopText);
  const contact = useContact(delivery);
  return (
    <Card style={styles.card}>
      <Text variant="section" colour={palette.link}>
        {useText(tripsText)('nextStop')}
      </Text>
      <StopHeading delivery={delivery} onOpen={onOpen} />
      <View style={styles.actions}>
        <Button
          variant="outline"
          icon="navigate-outline"
          label={t('navigate')}
          style={layout.fill}
          onPress={contact.navigate}
        />
        <Button
          variant="outline"
          icon="call-outline"
          label={t('call')}
          style={layout.fill}
          disabled={!contact.hasPhone}
          onPress={contact.call}
        />
      </View>
      <Button icon="create-outline" label={t('record')} onPress={() => onRecord(delivery.id)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10, borderColor: palette.focus, borderWidth: 1.5 },
  actions: { flexDirection: 'row', gap: space.sm },
});

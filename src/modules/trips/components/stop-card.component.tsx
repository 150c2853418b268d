import {
  lastAttemptOf,
  needsVisit,
  resolvingNoteOf,
  stageOf,
} from '@haulnote/contract/deliveries/delivery.rule';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../../shared/i18n/text.hook';
import { layout, palette, space, TOUCH_TARGET } from '../../../shared/theme';
import { Card } from '../../../shared/ui/card.component';
import { IconButton } from '../../../shared/ui/icon-button.component';
import { DraftMark, SyncBadge } from '../../sync-status';
import { useContact } from '../hooks/contact.hook';
import { StopMark } from '../notices/news-marks.component';
import { stopText } from '../stop.locales';
import { AcceptanceMark } from './acceptance-trouble.component';
import { NumberSheet } from './number-sheet.component';
import { StatusPill } from './status-pill.component';
import { StopHeading, type StopProps } from './stop-heading.component';

export const StopCard = memo(({ delivery, onOpen }: StopProps): ReactNode => {
  const t = useText(stopText);
  const contact = useContact(delivery);
  const note = resolvingNoteOf(delivery) ?? lastAttemptOf(delivery);
  const isToVisit = needsVisit(delivery);
  return (
    <Card style={styles.card}>
      <StopHeading delivery={delivery} onOpen={onOpen} />
      <View style={styles.strip}>
        <View style={[layout.wrap, layout.fill]}>
          <StatusPill status={stageOf(delivery)} />
          {note?.acceptancePhone ? <AcceptanceMark delivery={delivery} /> : null}
          <StopMark delivery={delivery} />
          {note && <SyncBadge recordId={note.id} />}
          <DraftMark deliveryId={delivery.id} />
        </View>
        {isToVisit && contact.hasPhone && (
          <IconButton
            icon="call-outline"
            label={t('call')}
            colour={palette.link}
            onPress={contact.call}
          />
        )}
        {isToVisit && (
          <IconButton
            icon="navigate-outline"
            label={t('navigate')}
            colour={palette.link}
            onPress={contact.navigate}
          />
        )}
      </View>
      {contact.choice && <NumberSheet {...contact.choice} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: 0 },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    borderTopWidth: 1,
    borderColor: palette.well,
  },
});

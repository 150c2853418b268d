import { conversationText } from '@haulnote/presentation/chat/chat.locales';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '../../../shared/app.context';
import { MediaImage } from '../../../shared/components/media-image.component';
import { PhotoViewer } from '../../../shared/components/photo-viewer.component';
import { commonText } from '../../../shared/i18n/common.locales';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, palette, radius, space, tones } from '../../../shared/theme';
import { Button } from '../../../shared/ui/button.component';
import { Icon, type IconName } from '../../../shared/ui/icon.component';
import { Text } from '../../../shared/ui/text.component';
import { Touchable } from '../../../shared/ui/touchable.component';
import { chatText } from '../chat.locales';
import type { ShownMessage, Tick } from '../shown-messages.rule';

const TICKS: Record<Tick, { name: IconName; colour: string }> = {
  queued: { name: 'time-outline', colour: tones.unsent.ink },
  delivered: { name: 'checkmark', colour: palette.secondary },
  read: { name: 'checkmark-done', colour: palette.link },
  failed: { name: 'alert-circle-outline', colour: tones.failed.ink },
};

const Photo = ({ mediaKey }: { mediaKey: string }): ReactNode => {
  const label = useText(conversationText)('photo');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)}>
        <MediaImage source={mediaKey} label={label} style={styles.photo} />
      </Touchable>
      {isOpen && <PhotoViewer photos={[mediaKey]} onClose={() => setIsOpen(false)} />}
    </>
  );
};

const Remedies = ({ id }: { id: string }): ReactNode => {
  const t = useText(commonText);
  const navigation = useNavigation();
  const { sync } = useWorkspace();
  return (
    <View style={[layout.wrap, styles.atEnd]}>
      <Button
        variant="plain"
        label={t('review')}
        onPress={() => navigation.navigate('SyncStatus', undefined, { pop: true })}
      />
      <Button variant="outline" label={t('retry')} onPress={() => sync.retry(id)} />
    </View>
  );
};

/** `day` is set on the first message of each day. */
export const Bubble = memo(
  ({ id, body, mediaKey, sentAt, tick, author, day }: ShownMessage & { day: string | null }) => {
    const t = useText(chatText);
    const shared = useText(conversationText);
    const format = useFormat();
    return (
      <View style={styles.message}>
        {day && (
          <Text variant="section" centred style={styles.day}>
            {day}
          </Text>
        )}
        <View style={[styles.bubble, tick ? [styles.own, tickStyles[tick]] : styles.theirs]}>
          {author && (
            <Text variant="label" colour={palette.link}>
              {author}
            </Text>
          )}
          {mediaKey && <Photo mediaKey={mediaKey} />}
          {body ? (
            <Text variant="input" selectable style={mediaKey !== null && styles.caption}>
              {body}
            </Text>
          ) : null}
          <View style={[styles.stamp, styles.atEnd]}>
            <Text variant="meta">{format.time(sentAt)}</Text>
            {tick && (
              <>
                <Icon size={16} {...TICKS[tick]} />
                <Text variant="meta" colour={TICKS[tick].colour}>
                  {tick === 'read' ? shared(tick) : t(tick)}
                </Text>
              </>
            )}
          </View>
        </View>
        {tick === 'failed' && <Remedies id={id} />}
      </View>
    );
  },
);

const PHOTO_WIDTH = 220;

const tickStyles = StyleSheet.create({
  queued: { backgroundColor: tones.unsent.tint, borderColor: tones.unsent.edge },
  delivered: { backgroundColor: tones.action.tint, borderColor: tones.action.edge },
  read: { backgroundColor: tones.action.tint, borderColor: tones.action.edge },
  failed: { backgroundColor: tones.failed.tint, borderColor: tones.failed.edge },
});

const styles = StyleSheet.create({
  message: { gap: space.xs, paddingVertical: space.xs },
  day: { paddingVertical: space.sm },
  bubble: {
    maxWidth: '85%',
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    backgroundColor: palette.card,
    borderColor: palette.border,
  },
  photo: { width: PHOTO_WIDTH, height: 165, marginVertical: space.xs, borderRadius: space.sm },
  caption: { maxWidth: PHOTO_WIDTH },
  stamp: { ...layout.wrap, gap: space.xs },
  atEnd: { justifyContent: 'flex-end' },
});

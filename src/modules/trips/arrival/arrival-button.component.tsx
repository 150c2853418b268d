import { tappedArrivalAt } from '@haulnote/contract/arrivals/tap.rule';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, palette, radius, space, tones } from '../../../shared/theme';
import { Button } from '../../../shared/ui/button.component';
import { ConfirmSheet } from '../../../shared/ui/confirm-sheet.component';
import { Icon } from '../../../shared/ui/icon.component';
import { Text } from '../../../shared/ui/text.component';
import { Touchable } from '../../../shared/ui/touchable.component';
import { useStopTap, type StopOnTrip } from './stop-tap.hook';
import { stopTapText } from './stop-tap.locales';

interface ArrivalButtonProps extends StopOnTrip {
  /** Fits the heading of a card, and lends the rest of its target from the space around it. */
  isCompact?: boolean;
}

/** One tap says "Arrived". Taking that back asks first, since a long wait may rest on it. */
export const ArrivalButton = ({ trip, delivery, isCompact }: ArrivalButtonProps): ReactNode => {
  const t = useText(stopTapText);
  const format = useFormat();
  const tap = useStopTap({ trip, delivery });
  const [isAsking, setIsAsking] = useState(false);

  const arrivedAt = tappedArrivalAt(trip, delivery.id);
  const time = arrivedAt && format.time(arrivedAt);
  const label = time ? t('since', { time }) : t('arrive');
  const icon = time ? 'checkmark-circle' : 'location-outline';
  const tone = time ? 'done' : 'action';
  const { ink } = tones[tone];
  const onPress = (): unknown => (time ? setIsAsking(true) : tap('arrived'));

  const takeBack = (): Promise<unknown> => {
    setIsAsking(false);
    return tap('not_arrived');
  };

  return (
    <>
      {isCompact ? (
        <Touchable style={styles.target} onPress={onPress}>
          <View style={[styles.chip, arrivedAt !== null && styles.arrived]}>
            <Icon name={icon} size={16} colour={ink} />
            <Text variant="label" colour={ink}>
              {label}
            </Text>
          </View>
        </Touchable>
      ) : (
        <Button variant="outline" {...{ label, icon, tone, onPress }} style={layout.fill} />
      )}
      {isAsking && time && (
        <ConfirmSheet
          icon="arrow-undo-outline"
          tone="unsent"
          title={t('takeBackTitle')}
          text={t('takeBackText', { customer: delivery.customer.name, time })}
          confirm={{ label: t('takeBack'), onPress: takeBack }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center', marginVertical: -space.sm, marginLeft: 'auto' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 32,
    paddingHorizontal: space.sm,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
  },
  arrived: { backgroundColor: tones.done.tint, borderColor: tones.done.edge },
});

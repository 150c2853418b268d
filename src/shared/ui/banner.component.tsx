import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { layout, palette, radius, space, tones, type Tone } from '../theme';
import type { Action } from './button.component';
import { IconButton } from './icon-button.component';
import { Icon, type IconName } from './icon.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

interface BannerProps {
  tone: Tone;
  text: string;
  icon?: IconName;
  action?: Action;
  onDismiss?(): void;
}

export const Banner = ({
  tone,
  text,
  icon = 'alert-circle-outline',
  action,
  onDismiss,
}: BannerProps): ReactNode => {
  const t = useText(commonText);
  const { tint, edge, ink, solid } = tones[tone];
  useEffect(() => {
    if (tone === 'failed') AccessibilityInfo.announceForAccessibility(text);
  }, [text, tone]);
  return (
    <View
      role={tone === 'failed' ? 'alert' : undefined}
      style={[
        styles.banner,
        onDismiss && styles.dismissible,
        { backgroundColor: tint, borderColor: edge },
      ]}
    >
      <Icon name={icon} colour={ink} />
      <Text variant="label" colour={ink} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <View style={[styles.pill, { backgroundColor: solid }]}>
            <Text variant="label" colour={palette.onFill} centred>
              {action.label}
            </Text>
          </View>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton icon="close" label={t('dismiss')} colour={ink} onPress={onDismiss} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    ...layout.spread,
    columnGap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.group,
    borderWidth: 1,
  },
  dismissible: { paddingRight: 0 },
  // An action that would leave the text less room than this goes below it.
  text: { flexGrow: 1, flexBasis: 140, paddingVertical: 10 },
  action: {
    justifyContent: 'center',
    maxWidth: '100%',
    marginLeft: 'auto',
    paddingVertical: space.xs,
  },
  pill: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.round },
});

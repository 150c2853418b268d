import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, palette, radius, tones, type Tone } from '../theme';

export type IconName = IoniconsIconName;

export const Icon = ({
  name,
  size = 20,
  colour = palette.secondary,
}: {
  name: IconName;
  size?: number;
  colour?: string;
}): ReactNode => <Ionicons name={name} size={size} color={colour} aria-hidden />;

export const IconDisc = ({
  name,
  tone = 'action',
  size = 42,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode => (
  <View
    style={[
      layout.centred,
      { width: size, height: size, borderRadius: radius.round, backgroundColor: tones[tone].tint },
    ]}
  >
    <Icon name={name} size={Math.round(size / 2)} colour={tones[tone].ink} />
  </View>
);

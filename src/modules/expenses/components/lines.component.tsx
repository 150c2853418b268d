import type { Line } from '@haulnote/presentation/settlement/settlement-lines.util';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../../shared/theme';
import { Text } from '../../../shared/ui/text.component';

export const Lines = ({ lines }: { lines: readonly Line[] }): ReactNode => (
  <View style={layout.stack}>
    {lines.map(({ label, value }, index) => (
      <View key={index} accessible style={layout.spread}>
        <Text style={layout.shrink}>{label}</Text>
        <Text variant="title">{value}</Text>
      </View>
    ))}
  </View>
);

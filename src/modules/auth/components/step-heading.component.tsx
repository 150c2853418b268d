import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../../shared/theme';
import { IconDisc, type IconName } from '../../../shared/ui/icon.component';
import { Text } from '../../../shared/ui/text.component';

export const StepHeading = ({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: IconName; title: string }>): ReactNode => (
  <View style={layout.stack}>
    <View style={layout.centred}>
      <IconDisc name={icon} size={56} />
    </View>
    <Text variant="heading" role="heading" aria-level={2} centred>
      {title}
    </Text>
    <Text centred>{children}</Text>
  </View>
);

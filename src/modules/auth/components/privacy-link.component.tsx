import type { ReactNode } from 'react';
import { usePrivacyNotice } from '../../../shared/hooks/privacy-notice.hook';
import { layout } from '../../../shared/theme';
import { Text } from '../../../shared/ui/text.component';
import { Touchable } from '../../../shared/ui/touchable.component';

export const PrivacyLink = (): ReactNode => {
  const notice = usePrivacyNotice();
  if (!notice) return null;
  return (
    <Touchable role="link" onPress={notice.open} style={layout.centred}>
      <Text variant="label">{notice.label}</Text>
    </Touchable>
  );
};

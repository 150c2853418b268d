import { describeCorrection } from '@haulnote/presentation/corrections/correction-wording.util';
import { correctionText } from '@haulnote/presentation/corrections/correction.locales';
import { Card, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import type { Slots } from '../../../shared/module.interface';
import { palette } from '../../../shared/theme';

export const TripCorrections = ({
  trip: { corrections = [] },
}: Slots['tripCorrections']): ReactNode => {
  const t = useText(correctionText);
  const format = useFormat();
  if (corrections.length === 0) return null;
  return (
    <Card p="sm" style={{ gap: 6 }}>
      {corrections.map(correction => (
        <Text
          key={correction.id}
          fz={13}
          c={palette.secondary}
          style={{ overflowWrap: 'anywhere' }}
        >
          {describeCorrection(correction, { t, format })}
        </Text>
      ))}
    </Card>
  );
};

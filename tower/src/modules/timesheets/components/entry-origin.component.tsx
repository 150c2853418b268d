import {
  describeOrigin,
  type OriginFacts,
} from '@haulnote/presentation/journey/logbook-wording.util';
import { logbookText } from '@haulnote/presentation/journey/logbook.locales';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { Pill } from '../../../shared/ui/pill.component';

/** Says so if an entry was inferred, written by the office or struck out. */
export const EntryOrigin = ({ entry }: { entry: OriginFacts }): ReactNode => {
  const origin = describeOrigin(entry, useText(logbookText));
  return (
    origin && (
      <Text size="xs" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
        <Pill tone={origin.tone}>{origin.label}</Pill> {origin.detail}
      </Text>
    )
  );
};

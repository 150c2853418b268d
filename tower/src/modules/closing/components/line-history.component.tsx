import { countsOf, isDifferent } from '@haulnote/contract/closing/closing.rule';
import type { ClosingLine } from '@haulnote/contract/closing/closing.schema';
import { bringBackText } from '@haulnote/presentation/closing/bring-back.locales';
import { describeDifference } from '@haulnote/presentation/closing/count-wording.util';
import { Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { closingText } from '../closing.locales';

export const LineHistory = ({ line }: { line: ClosingLine }): ReactNode => {
  const t = useText(closingText);
  const words = useText(bringBackText);
  const format = useFormat();
  const counts = line.checkIns.map(({ received, comment, ...entry }) => {
    const differences = countsOf(line, received)
      .filter(isDifferent)
      .map(count => describeDifference(count, words, format));
    return { ...entry, what: [differences.join('; ') || t('countedInFull'), comment] };
  });
  const decisions = line.decisions.map(({ destination, ...entry }) => ({
    ...entry,
    what: [t(destination ? `send.${destination}` : 'undone')],
  }));
  const entries = [...counts, ...decisions].sort((a, b) => a.at.localeCompare(b.at));
  if (entries.length === 0) return null;

  return (
    <Stack gap={6}>
      <Title order={3}>{t('history')}</Title>
      {entries.map(({ what, authorName, at }, index) => (
        <div key={index}>
          <Text style={{ overflowWrap: 'anywhere' }}>{what.filter(Boolean).join(' · ')}</Text>
          <Text size="xs" c="dimmed">
            {authorName} · {format.dateTime(at)}
          </Text>
        </div>
      ))}
    </Stack>
  );
};

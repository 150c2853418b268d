import type { Pack } from '@haulnote/contract/packs/pack.schema';
import { invoiceText } from '@haulnote/presentation/invoices/invoice.locales';
import { Box, Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { tones } from '../../../shared/theme';
import { TaskProgress } from '../../tasks';
import { packsText } from '../packs.locales';
import { packsRepository } from '../packs.repository';

/** A pack's progress, and then what it holds and what its OCOREN file had no room for. */
export const PackContents = ({
  id,
  taskId,
  invoiceCount,
  sizeBytes,
  misfits,
  removedAt,
}: Pack): ReactNode => {
  const t = useText(packsText);
  const fact = useText(invoiceText);
  const format = useFormat();
  if (invoiceCount === null || sizeBytes === null)
    return <TaskProgress id={taskId} label={t('making')} text={packsText} />;
  if (removedAt) return <Text c="dimmed">{t('removed', { at: format.dateTime(removedAt) })}</Text>;
  return (
    <Group wrap="nowrap">
      <Box flex={1}>
        <Text>
          {t('count', { count: invoiceCount, total: format.number(invoiceCount) })} ·{' '}
          {format.fileSize(sizeBytes)}
        </Text>
        {misfits.map(({ cause, count, examples }) => (
          <Text key={cause} size="xs" c={tones.occurrence.ink} style={{ overflowWrap: 'anywhere' }}>
            OCOREN · {fact(`misfit.${cause}`)}:{' '}
            {count > examples.length
              ? t('andMore', { examples: examples.join(', '), count: count - examples.length })
              : examples.join(', ')}
          </Text>
        ))}
      </Box>
      <Button
        component="a"
        href={packsRepository.urlOf(id)}
        download
        variant="default"
        size="xs"
        flex="none"
        leftSection={<IoDownloadOutline size={16} aria-hidden />}
      >
        {t('download')}
      </Button>
    </Group>
  );
};

import { Box, Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { TaskProgress, useTask } from '../../tasks';
import { estimateText } from '../estimate.locales';

export const SearchProgress = ({ taskId }: { taskId: string }): ReactNode => {
  const t = useText(estimateText);
  const { status, finishEarly } = useTask(taskId);
  return (
    <Group gap="xs" flex={1} wrap="nowrap">
      <Box flex={1}>
        <TaskProgress id={taskId} label={t('searching')} />
      </Box>
      {status?.state === 'running' && (
        <Button size="xs" variant="default" loading={status.isFinishingEarly} onClick={finishEarly}>
          {t('stopSearch')}
        </Button>
      )}
    </Group>
  );
};

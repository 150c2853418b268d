import type { ErrorCode } from '@haulnote/contract/core/error-catalogue';
import type { TextBundle } from '@haulnote/presentation/text/translate';
import { Box, Button, Group, Input, Progress, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { RequestError } from '../../../core/request-error';
import { commonText } from '../../../shared/i18n/common.locales';
import { describeError } from '../../../shared/i18n/describe-error.util';
import { useText } from '../../../shared/i18n/text.hook';
import { useTask } from '../task.hook';
import { tasksText } from '../tasks.locales';

interface Props {
  id: string;
  /** What the task is doing. */
  label: string;
  /** Holds the words for the task's own failures, as `error.<code>`. */
  text?: TextBundle;
}

/** A background task's bar and Cancel, or why it ended. A task that is done shows nothing. */
export const TaskProgress = ({ id, label, text }: Props): ReactNode => {
  const t = useText(tasksText);
  const common = useText(commonText);
  const { status, loadError, cancel, isCancelling } = useTask(id);
  const error = status?.failure
    ? new RequestError(500, status.failure.code as ErrorCode)
    : loadError;

  if (status?.state === 'done') return null;
  if (status?.state === 'cancelled') return <Text c="dimmed">{t('cancelled')}</Text>;
  if (error)
    return (
      <Input.Error role="alert" size="md">
        {describeError(error, text)}
      </Input.Error>
    );

  const share = status?.state === 'running' ? (status.progress?.share ?? 0) : 0;
  const percent = Math.floor(share * 100);
  return (
    <Group wrap="nowrap">
      <Box flex={1}>
        <Text size="sm" fw={700} mb={4}>
          {status?.state === 'queued' ? t('queued') : label} {percent > 0 && `${percent}%`}
        </Text>
        <Progress aria-label={label} value={percent} color="action" animated />
      </Box>
      <Button variant="default" size="xs" flex="none" loading={isCancelling} onClick={cancel}>
        {common('cancel')}
      </Button>
    </Group>
  );
};

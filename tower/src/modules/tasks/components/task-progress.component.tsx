import type { ErrorCode } from '@haulnote/contract/core/error-catalogue';
import type { TextBundle } from '@haulnote/presentation/text/translate';
import { Input, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { RequestError } from '../../../core/request-error';
import { describeError } from '../../../shared/i18n/describe-error.util';
import { useText } from '../../../shared/i18n/text.hook';
import { useTask } from '../task.hook';
import { tasksText } from '../tasks.locales';
import { ProgressRow } from './progress-row.component';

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
  return (
    <ProgressRow
      label={label}
      status={status?.state === 'queued' ? t('queued') : undefined}
      percent={Math.floor(share * 100)}
      isCancelling={isCancelling}
      onCancel={cancel}
    />
  );
};

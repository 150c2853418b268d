import { Button, Skeleton, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoAlertCircleOutline, IoCloudOfflineOutline } from 'react-icons/io5';
import { isDenied, isTemporary } from '../../core/request-error';
import { commonText } from '../i18n/common.locales';
import { describeError } from '../i18n/describe-error.util';
import { useText } from '../i18n/text.hook';
import { EmptyState } from './empty-state.component';

export const LoadFailure = ({ error, onRetry }: { error: Error; onRetry(): void }): ReactNode => {
  const t = useText(commonText);
  const canRetry = isTemporary(error);
  return (
    <EmptyState
      icon={canRetry ? IoCloudOfflineOutline : IoAlertCircleOutline}
      tone="unsent"
      title={t('loadFailed')}
      hint={describeError(error)}
    >
      {canRetry && (
        <Button variant="default" onClick={() => onRetry()}>
          {t('retry')}
        </Button>
      )}
    </EmptyState>
  );
};

/** A query's loading and failed states. Data that was once loaded stays in view through an outage. */
export const Loaded = <Data,>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}): ReactNode => {
  const t = useText(commonText);
  if (query.data !== undefined && !isDenied(query.error)) return children(query.data);
  if (query.error) return <LoadFailure error={query.error} onRetry={query.refetch} />;
  return (
    <Stack role="progressbar" aria-label={t('loading')} p="md" gap="sm">
      {[1, 0.7, 0.4].map(opacity => (
        <Skeleton key={opacity} h={40} opacity={opacity} />
      ))}
    </Stack>
  );
};

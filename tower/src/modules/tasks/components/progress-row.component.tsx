import { Box, Button, Group, Progress, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';

interface Props {
  label: string;
  /** Shown in the label's place. */
  status?: string;
  percent: number;
  isCancelling?: boolean;
  onCancel(): void;
}

export const ProgressRow = ({
  label,
  status = label,
  percent,
  isCancelling,
  onCancel,
}: Props): ReactNode => (
  <Group wrap="nowrap">
    <Box flex={1}>
      <Text size="sm" fw={700} mb={4}>
        {status} {percent > 0 && `${percent}%`}
      </Text>
      <Progress aria-label={label} value={percent} color="action" animated />
    </Box>
    <Button variant="default" size="xs" flex="none" loading={isCancelling} onClick={onCancel}>
      {useText(commonText)('cancel')}
    </Button>
  </Group>
);

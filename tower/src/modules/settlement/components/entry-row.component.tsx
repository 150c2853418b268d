import { ActionIcon, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoTrashOutline } from 'react-icons/io5';
import { useRequest } from '../../../shared/hooks/request.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { ConfirmDialog } from '../../../shared/ui/dialog.component';
import { showToast } from '../../../shared/ui/toast.util';
import { settlementRepository } from '../settlement.repository';
import { settlingText } from '../settling.locales';

interface EntryRowProps {
  kind: 'advance' | 'payment';
  id: string;
  createdAt: string;
  details: (string | null)[];
  amount: string;
}

const REMOVALS = {
  advance: settlementRepository.removeAdvance,
  payment: settlementRepository.removePayment,
};

/** Money that the office recorded, and can take back if that was a mistake. */
export const EntryRow = ({ kind, id, createdAt, details, amount }: EntryRowProps): ReactNode => {
  const t = useText(settlingText);
  const common = useText(commonText);
  const format = useFormat();
  const [isAsking, ask] = useDisclosure();
  const remove = useRequest(REMOVALS[kind], {
    onDone: () => {
      showToast(t(`${kind}.removed`));
      ask.close();
    },
  });
  return (
    <Group gap="xs" wrap="nowrap">
      <Text flex={1} c={palette.secondary} style={{ overflowWrap: 'anywhere' }}>
        {[format.date(createdAt), ...details].filter(Boolean).join(' · ')}
      </Text>
      <Text fw={600}>{amount}</Text>
      <ActionIcon
        variant="subtle"
        color="neutral"
        aria-label={t(`${kind}.removeLabel`, { amount })}
        onClick={ask.open}
      >
        <IoTrashOutline size={16} aria-hidden />
      </ActionIcon>
      {isAsking && (
        <ConfirmDialog
          title={t(`${kind}.removeTitle`)}
          label={common('remove')}
          tone="failed"
          isBusy={remove.isPending}
          onConfirm={() => remove.mutate({ params: { id } })}
          onCancel={ask.close}
        >
          <Text>{t(`${kind}.removeText`, { amount })}</Text>
        </ConfirmDialog>
      )}
    </Group>
  );
};

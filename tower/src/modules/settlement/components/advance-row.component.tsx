import type { Advance } from '@haulnote/contract/expenses/expense.schema';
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

export const AdvanceRow = ({ advance }: { advance: Advance }): ReactNode => {
  const t = useText(settlingText);
  const common = useText(commonText);
  const format = useFormat();
  const [isAsking, ask] = useDisclosure();
  const remove = useRequest(settlementRepository.removeAdvance, {
    onDone: () => {
      showToast(t('removed'));
      ask.close();
    },
  });
  const amount = format.money(advance.amount, advance.currency);
  return (
    <Group gap="xs" wrap="nowrap">
      <Text flex={1} c={palette.secondary} style={{ overflowWrap: 'anywhere' }}>
        {[format.date(advance.createdAt), advance.note].filter(Boolean).join(' · ')}
      </Text>
      <Text fw={600}>{amount}</Text>
      <ActionIcon
        variant="subtle"
        color="neutral"
        aria-label={t('removeLabel', { amount })}
        onClick={ask.open}
      >
        <IoTrashOutline size={16} aria-hidden />
      </ActionIcon>
      {isAsking && (
        <ConfirmDialog
          title={t('removeTitle')}
          label={common('remove')}
          tone="failed"
          isBusy={remove.isPending}
          onConfirm={() => remove.mutate({ params: { id: advance.id } })}
          onCancel={ask.close}
        >
          <Text>{t('removeText', { amount })}</Text>
        </ConfirmDialog>
      )}
    </Group>
  );
};

import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoBanOutline, IoKeyOutline, IoRefreshOutline } from 'react-icons/io5';
import { useRequest } from '../../../shared/hooks/request.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { EditButton } from '../../../shared/lists/row-parts.component';
import { useSession } from '../../../shared/session.context';
import { ActionMenu } from '../../../shared/ui/action-menu.component';
import { showToast } from '../../../shared/ui/toast.util';
import { accountsText } from '../accounts.locales';
import { accountsRepository } from '../accounts.repository';
import { reactivationText } from '../reactivation.locales';
import { DeactivateDialog, ResetPasswordDialog, type Account } from './access-dialogs.component';

interface AccountActionsProps {
  account: Account;
  onEdit(): void;
  /** The page holds the dialog, because a live list may drop this row while it is open. */
  showDialog(dialog: ReactNode): void;
}

export const AccountActions = ({ account, onEdit, showDialog }: AccountActionsProps): ReactNode => {
  const t = useText(accountsText);
  const isOwn = useSession().account.id === account.id;
  const common = useText(commonText);
  const reactivate = useRequest(accountsRepository.setActive, {
    text: reactivationText,
    onDone: () => showToast(t('reactivated')),
  });

  const open = (AccessDialog: typeof DeactivateDialog): void =>
    showDialog(<AccessDialog account={account} onClose={() => showDialog(null)} />);

  return (
    <Group gap={6} justify="flex-end" wrap="nowrap">
      <EditButton name={account.name} onClick={onEdit} />
      <ActionMenu
        label={common('actionsFor', { name: account.name })}
        disabled={isOwn}
        actions={[
          account.email !== '' && {
            label: t('resetPassword'),
            icon: IoKeyOutline,
            run: () => open(ResetPasswordDialog),
          },
          account.active
            ? {
                label: t('deactivate'),
                icon: IoBanOutline,
                isDestructive: true,
                run: () => open(DeactivateDialog),
              }
            : {
                label: t('reactivate'),
                icon: IoRefreshOutline,
                run: () => reactivate.mutate({ params: account, body: { active: true } }),
              },
        ]}
      />
    </Group>
  );
};

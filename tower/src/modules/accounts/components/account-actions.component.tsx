import { setAccountActive } from '@haulnote/contract/accounts/account.route';
import { ActionIcon, Group, Menu } from '@mantine/core';
import { useRef, useState, type ReactNode } from 'react';
import {
  IoBanOutline,
  IoEllipsisHorizontal,
  IoKeyOutline,
  IoRefreshOutline,
} from 'react-icons/io5';
import { useAction } from '../../../shared/hooks/action.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { EditButton } from '../../../shared/records/record-parts.component';
import { useSession } from '../../../shared/session.context';
import { showToast } from '../../../shared/ui/toast.util';
import { accountsText } from '../accounts.locales';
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
  const menuButton = useRef<HTMLButtonElement>(null);
  const [hasDialog, setHasDialog] = useState(false);
  const reactivate = useAction(setAccountActive, { onDone: () => showToast(t('reactivated')) });

  // The dialog gives the focus back to whatever had it, and the menu's items will be gone by then.
  const open = (AccessDialog: typeof DeactivateDialog): void => {
    menuButton.current?.focus();
    setHasDialog(true);
    showDialog(<AccessDialog account={account} onClose={() => showDialog(null)} />);
  };

  return (
    <Group gap={6} justify="flex-end" wrap="nowrap">
      <EditButton name={account.name} onClick={onEdit} />
      <Menu
        position="bottom-end"
        shadow="md"
        returnFocus={!hasDialog}
        onOpen={() => setHasDialog(false)}
      >
        <Menu.Target>
          <ActionIcon
            ref={menuButton}
            variant="default"
            size={30}
            disabled={isOwn}
            aria-label={t('moreFor', { name: account.name })}
          >
            <IoEllipsisHorizontal aria-hidden />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item
            leftSection={<IoKeyOutline aria-hidden />}
            onClick={() => open(ResetPasswordDialog)}
          >
            {t('resetPassword')}
          </Menu.Item>
          {account.active ? (
            <Menu.Item
              c="failed.8"
              leftSection={<IoBanOutline aria-hidden />}
              onClick={() => open(DeactivateDialog)}
            >
              {t('deactivate')}
            </Menu.Item>
          ) : (
            <Menu.Item
              leftSection={<IoRefreshOutline aria-hidden />}
              onClick={() => reactivate.mutate({ params: account, body: { active: true } })}
            >
              {t('reactivate')}
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
    </Group>
  );
};

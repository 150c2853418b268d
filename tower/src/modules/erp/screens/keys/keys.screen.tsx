import type { CompanyKey } from '@haulnote/contract/erp/company-key.route';
import { Button, Code, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoKeyOutline } from 'react-icons/io5';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { AddButton } from '../../../../shared/ui/add-button.component';
import { ConfirmDialog } from '../../../../shared/ui/dialog.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { Pill } from '../../../../shared/ui/pill.component';
import { NewKeyDialog } from '../../components/new-key-dialog.component';
import { erpText } from '../../erp.locales';
import { useKeysViewModel } from './keys.view-model';

export const KeysScreen = (): ReactNode => {
  const t = useText(erpText);
  const format = useFormat();
  const { page, isAdding, adding, revoking, setRevoking, isRevoking, revoke } = useKeysViewModel();

  const columns: Column<CompanyKey>[] = [
    { title: t('name'), render: key => <Text fw={600}>{key.name}</Text> },
    { title: t('role'), render: key => t(`role.${key.role}`) },
    { title: t('key'), render: key => <Code>••••{key.ending}</Code> },
    { title: t('created'), render: key => format.date(key.createdAt) },
    {
      title: t('lastUsed'),
      render: key => (key.lastUsedAt ? format.dateTime(key.lastUsedAt) : t('never')),
    },
    {
      title: t('status'),
      render: ({ revokedAt }) => (
        <Pill tone={revokedAt ? 'neutral' : 'done'}>{t(revokedAt ? 'revoked' : 'active')}</Pill>
      ),
    },
    {
      align: 'right',
      render: key =>
        !key.revokedAt && (
          <Button variant="default" size="xs" onClick={() => setRevoking(key)}>
            {t('revoke')}
          </Button>
        ),
    },
  ];

  const addButton = page.data && <AddButton onClick={adding.open}>{t('add')}</AddButton>;
  return (
    <Page title={t('title')} subtitle={t('subtitle')} actions={addButton}>
      <PagedTable
        query={page}
        columns={columns}
        empty={{ icon: IoKeyOutline, title: t('empty'), hint: t('emptyHint') }}
      />
      {isAdding && <NewKeyDialog onClose={adding.close} />}
      {revoking && (
        <ConfirmDialog
          title={t('revokeTitle', { name: revoking.name })}
          label={t('revoke')}
          tone="failed"
          isBusy={isRevoking}
          onConfirm={() => revoke(revoking)}
          onCancel={() => setRevoking(null)}
        >
          <Text>{t('revokeHint')}</Text>
        </ConfirmDialog>
      )}
    </Page>
  );
};

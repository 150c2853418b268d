import type { Pack } from '@haulnote/contract/packs/pack.schema';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import type { ReactNode } from 'react';
import { IoAlbumsOutline } from 'react-icons/io5';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { AddButton } from '../../../../shared/ui/add-button.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable, type Column } from '../../../../shared/ui/paged-table.component';
import { TwoLines } from '../../../../shared/ui/text.component';
import { UnnamedBanner } from '../../../invoices';
import { useHasSeveralShippers, useShipperName } from '../../../shippers';
import { PackContents } from '../../components/pack-contents.component';
import { PackDialog } from '../../components/pack-dialog.component';
import { packsText } from '../../packs.locales';
import { usePacksViewModel } from './packs.view-model';

export const PacksScreen = (): ReactNode => {
  const t = useText(packsText);
  const label = useText(proofText);
  const format = useFormat();
  const nameOf = useShipperName();
  const hasSeveralShippers = useHasSeveralShippers();
  const { page, dialog, openDialog } = usePacksViewModel();

  const periodOf = ({ from, to }: Pack): string =>
    [...new Set([from, to])].map(format.day).join(' – ');
  const columns: Column<Pack>[] = [
    hasSeveralShippers
      ? {
          title: label('shipper'),
          width: 300,
          render: pack => (
            <TwoLines fw={700} detail={periodOf(pack)}>
              {nameOf(pack.shipper)}
            </TwoLines>
          ),
        }
      : { title: t('period'), width: 300, render: periodOf },
    {
      title: t('made'),
      width: 220,
      render: ({ createdAt, authorName }) => (
        <TwoLines detail={authorName}>{format.dateTime(createdAt)}</TwoLines>
      ),
    },
    { title: t('contents'), render: pack => <PackContents {...pack} /> },
  ];
  return (
    <Page
      title={t('title')}
      subtitle={t('subtitle')}
      actions={<AddButton onClick={() => openDialog(null)}>{t('add')}</AddButton>}
    >
      <UnnamedBanner />
      <PagedTable
        query={page}
        columns={columns}
        empty={{ icon: IoAlbumsOutline, title: t('empty'), hint: t('emptyHint') }}
      />
      {dialog && <PackDialog onClose={dialog.onClose} />}
    </Page>
  );
};

import type { CompanyShipper } from '@haulnote/contract/shippers/shipper.schema';
import type { ReactNode } from 'react';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import { CheckField, TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { useRowForm, type RowDialogProps } from '../../../shared/lists/row-form.hook';
import { useSession } from '../../../shared/session.context';
import { shippersText } from '../shippers.locales';
import { shippersRepository } from '../shippers.repository';

export const ShipperDialog = ({ row, onClose }: RowDialogProps<CompanyShipper>): ReactNode => {
  const t = useText(shippersText);
  const { company } = useSession();
  const form = useRowForm({
    row,
    onClose,
    text: shippersText,
    write: row ? shippersRepository.edit : shippersRepository.create,
    initial: { name: '', taxId: '', requiresStubs: false, ...row },
  });
  return (
    <FormDialog title={t(row ? 'edit' : 'add')} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} autoComplete="off" data-autofocus />
      <TextField
        form={form}
        name="taxId"
        label={t('taxId')}
        description={t('taxIdHint')}
        autoComplete="off"
      />
      <CheckField
        form={form}
        name="requiresStubs"
        label={t('requiresStubs')}
        description={t(company.requiresStubs ? 'companyRequires' : 'stubsHint')}
      />
      <FieldConflicts form={form} />
    </FormDialog>
  );
};

import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { Button, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { useField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { ShipperSelect } from '../../shippers';
import type { UnnamedInvoices } from '../invoices.interface';
import { invoicesText } from '../invoices.locales';
import { invoicesRepository } from '../invoices.repository';

const AssignDialog = ({
  count,
  onClose,
  ...which
}: UnnamedInvoices & { onClose(): void }): ReactNode => {
  const t = useText(invoicesText);
  const form = useApiForm({
    initial: { shipperId: '' },
    check: ({ shipperId }) => ({ ...(!shipperId && { shipperId: 'required' }) }),
    send: values => invoicesRepository.assignShipper.send({ body: { ...which, ...values } }),
    onDone: onClose,
    text: invoicesText,
  });
  return (
    <FormDialog title={t('assign')} form={form} onClose={onClose}>
      <ShipperSelect
        label={useText(proofText)('shipper')}
        {...useField({ form, name: 'shipperId' })}
      />
      <Text c="dimmed">{t('assignHint', { count })}</Text>
    </FormDialog>
  );
};

export const AssignShipperButton = (unnamed: UnnamedInvoices): ReactNode => {
  const t = useText(invoicesText);
  const [opened, setOpened] = useState<UnnamedInvoices | null>(null);
  return (
    <>
      <Button size="xs" disabled={unnamed.count === 0} onClick={() => setOpened(unnamed)}>
        {t(unnamed.invoices ? 'assignChosen' : 'assignAll', { count: unnamed.count })}
      </Button>
      {opened && <AssignDialog {...opened} onClose={() => setOpened(null)} />}
    </>
  );
};

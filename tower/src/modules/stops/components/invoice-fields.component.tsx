import { LIMITS } from '@haulnote/contract/core/limits';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { ActionIcon, Button, Card, Group, Stack } from '@mantine/core';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { IoTrashOutline } from 'react-icons/io5';
import { TextField } from '../../../shared/forms/fields.component';
import { useText } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';
import { palette } from '../../../shared/theme';
import { AddButton } from '../../../shared/ui/add-button.component';
import { UnfoldButton } from '../../../shared/ui/unfold-button.component';
import { BLANK_INVOICE, BLANK_ITEM, type InvoiceValues } from '../invoice-values.rule';
import { stopFormText } from '../stop-form.locales';
import type { StopForm } from '../stop-values.rule';
import { InvoiceDetailFields } from './invoice-detail-fields.component';
import { KnownInvoiceWarning } from './known-invoice-warning.component';

// An invoice may hold hundreds of items, and most edits touch none of them.
const MOST_ITEMS_UNASKED = 20;

const LABEL_HEIGHT = 25;

const RemoveButton = (props: { 'aria-label': string; mt?: number; onClick(): void }): ReactNode => (
  <ActionIcon variant="subtle" color="neutral" size="input-sm" {...props}>
    <IoTrashOutline size={18} aria-hidden />
  </ActionIcon>
);

/** `children` stand beside its button. */
const ItemFields = ({
  form,
  invoice,
  children,
}: PropsWithChildren<{ form: StopForm; invoice: number }>): ReactNode => {
  const t = useText(stopFormText);
  const name = `invoices.${invoice}.items` as const;
  const { fields, append, remove } = useFieldArray({ control: form.control, name, keyName: 'key' });
  const [isShown, setIsShown] = useState(fields.length <= MOST_ITEMS_UNASKED);
  const named = (key: 'description' | 'quantity' | 'unit', row: number) => ({
    form,
    name: `${name}.${row}.${key}` as const,
    label: row === 0 && t(key),
    placeholder: row === 0 ? undefined : t(key),
    'aria-label': `${t(key)} ${row + 1}`,
  });

  if (!isShown)
    return (
      <Group gap="xs">
        <Button variant="default" size="xs" onClick={() => setIsShown(true)}>
          {t('editItems', { total: fields.length })}
        </Button>
        {children}
      </Group>
    );
  return (
    <>
      {fields.map(({ key }, row) => (
        <Group key={key} gap="xs" align="flex-start">
          <TextField {...named('description', row)} flex={{ base: '100%', xs: 1 }} />
          <TextField {...named('quantity', row)} w={{ base: 110, xs: 140 }} inputMode="decimal" />
          <TextField {...named('unit', row)} w={{ base: 80, xs: 100 }} />
          <RemoveButton
            aria-label={t('removeItem', { number: row + 1 })}
            mt={row === 0 ? LABEL_HEIGHT : 0}
            onClick={() => remove(row)}
          />
        </Group>
      ))}
      <Group gap="xs">
        <AddButton
          variant="default"
          size="xs"
          disabled={fields.length >= LIMITS.itemsPerInvoice}
          onClick={() => append(BLANK_ITEM)}
        >
          {t('addItem')}
        </AddButton>
        {children}
      </Group>
    </>
  );
};

// A key alone gives a shipper and a series, so those do not count.
const hasDetails = ({ weightKg, volumes, remark }: InvoiceValues): boolean =>
  Boolean(weightKg || volumes || remark);

const DetailsAndItems = ({ form, index }: { form: StopForm; index: number }): ReactNode => {
  const t = useText(stopFormText);
  const [isFilled] = useState(() => hasDetails(form.getValues(`invoices.${index}`)));
  const [isAsked, setIsAsked] = useState(false);
  const isUnfolded = isFilled || isAsked;
  return (
    <>
      {isUnfolded && <InvoiceDetailFields form={form} index={index} takesFocus={isAsked} />}
      <ItemFields form={form} invoice={index}>
        {!isUnfolded && (
          <UnfoldButton onClick={() => setIsAsked(true)}>{t('invoiceDetails')}</UnfoldButton>
        )}
      </ItemFields>
    </>
  );
};

export const InvoiceFields = ({ form }: { form: StopForm }): ReactNode => {
  const t = useText(stopFormText);
  const label = useText(stopText);
  const { currency } = useSession().company;
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'invoices',
    keyName: 'key',
  });
  return (
    <>
      {fields.map(({ key }, index) => (
        <Card key={key} bg={palette.page} padding="sm">
          <Stack gap="xs">
            <Group gap="xs" align="flex-start">
              <TextField
                form={form}
                name={`invoices.${index}.number`}
                label={t('invoiceNumber')}
                w={130}
              />
              <TextField
                form={form}
                name={`invoices.${index}.totalValue`}
                label={`${label('value')} (${currency})`}
                inputMode="decimal"
                w={130}
              />
              <TextField
                form={form}
                name={`invoices.${index}.issuedAt`}
                label={t('issuedAt')}
                type="date"
                w={145}
              />
              <TextField
                form={form}
                name={`invoices.${index}.accessKey`}
                label={t('accessKey')}
                flex={1}
                miw={200}
              />
              <RemoveButton
                aria-label={t('removeInvoice')}
                mt={LABEL_HEIGHT}
                onClick={() => remove(index)}
              />
            </Group>
            <KnownInvoiceWarning form={form} index={index} />
            <DetailsAndItems form={form} index={index} />
          </Stack>
        </Card>
      ))}
      <AddButton variant="default" onClick={() => append(BLANK_INVOICE)}>
        {t('addInvoice')}
      </AddButton>
    </>
  );
};

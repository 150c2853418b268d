import { Autocomplete, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { TextField, LongTextField, useField } from '../../../shared/forms/fields.component';
import { useIdentifiers, useText } from '../../../shared/i18n/text.hook';
import { useShipperSuggestions } from '../../shippers';
import { stopFormText } from '../stop-form.locales';
import type { StopForm } from '../stop-values.rule';

interface InvoiceDetailFieldsProps {
  form: StopForm;
  index: number;
  takesFocus: boolean;
}

export const InvoiceDetailFields = ({
  form,
  index,
  takesFocus,
}: InvoiceDetailFieldsProps): ReactNode => {
  const t = useText(stopFormText);
  const written = useIdentifiers();
  const invoice = `invoices.${index}` as const;
  const shipperName = useField({ form, name: `${invoice}.shipper.name` });
  // The branches of one shipper share a name, so an option's words hold the tax id too.
  const shippers = new Map(
    useShipperSuggestions(shipperName.value as string).map(({ name, taxId }) => [
      [name, written.taxId(taxId)].filter(Boolean).join(' · '),
      { name, taxId },
    ]),
  );
  const changeShipper = (typed: string): void => {
    const picked = shippers.get(typed);
    shipperName.onChange(picked?.name ?? typed);
    if (picked) form.setValue(`${invoice}.shipper.taxId`, picked.taxId);
  };

  return (
    <>
      <Group gap="xs" align="flex-start">
        <Autocomplete
          {...shipperName}
          value={shipperName.value as string}
          label={t('shipper')}
          autoFocus={takesFocus}
          flex={1}
          miw={200}
          data={[...shippers.keys()]}
          filter={({ options }) => options}
          onChange={changeShipper}
        />
        <TextField
          form={form}
          name={`${invoice}.shipper.taxId`}
          label={t('shipperTaxId')}
          w={190}
        />
        <TextField form={form} name={`${invoice}.series`} label={t('series')} w={80} />
        <TextField
          form={form}
          name={`${invoice}.weightKg`}
          label={t('weightKg')}
          inputMode="decimal"
          w={120}
        />
        <TextField
          form={form}
          name={`${invoice}.volumes`}
          label={t('volumes')}
          inputMode="numeric"
          w={100}
        />
      </Group>
      <LongTextField
        form={form}
        name={`${invoice}.remark`}
        label={t('remark')}
        rows={1}
        resize="vertical"
      />
    </>
  );
};

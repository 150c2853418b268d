import type { CompanyCustomer } from '@haulnote/contract/customers/customer.schema';
import type { CompanySite } from '@haulnote/contract/customers/site.schema';
import { toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import { describeReceivingHours } from '@haulnote/presentation/planning/receiving-hours.util';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import { LongTextField, TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useLanguage, useText } from '../../../shared/i18n/text.hook';
import { useRowForm, type RowDialogProps } from '../../../shared/lists/row-form.hook';
import { PlaceFields, useTypedPlace } from '../../map';
import { siteFormText } from '../site-form.locales';
import { readSiteValues, toSiteValues } from '../site-values.rule';
import { sitesRepository } from '../sites.repository';
import { ReceivingHoursFields } from './receiving-hours-fields.component';

interface SiteDialogProps extends RowDialogProps<CompanySite> {
  customer: CompanyCustomer;
}

export const SiteDialog = ({ customer, row, onClose }: SiteDialogProps): ReactNode => {
  const t = useText(siteFormText);
  const language = useLanguage();
  const form = useRowForm({
    row,
    parent: customer,
    onClose,
    text: siteFormText,
    write: row ? sitesRepository.edit : sitesRepository.create,
    initial: toSiteValues(row ?? { name: customer.name }),
    read: readSiteValues,
  });
  const place = useTypedPlace(form);
  const { addressText, addressParts, pin = null, receivingHours = [] } = form.stored;

  return (
    <FormDialog
      title={t(row ? 'editSite' : 'addSite')}
      size={900}
      form={form}
      aside={
        row && (
          <Text size="xs" c="dimmed" mb={8}>
            {t('editHint')}
          </Text>
        )
      }
      onClose={onClose}
    >
      <PlaceFields place={place}>
        <TextField form={form} name="name" label={t('name')} autoComplete="off" data-autofocus />
        <Group grow gap="xs" align="flex-start">
          <TextField form={form} name="phone" label={t('phone')} type="tel" autoComplete="off" />
          <TextField form={form} name="email" label={t('email')} type="email" autoComplete="off" />
        </Group>
      </PlaceFields>
      <LongTextField form={form} name="instructions" label={t('instructions')} rows={2} />
      <ReceivingHoursFields form={form} />
      <FieldConflicts
        form={form}
        words={{
          addressText: [t('address'), addressText],
          addressParts: [t('addressParts'), Object.values(addressParts ?? {}).join(' ')],
          pin: [t('pin'), toTypedPin(pin)],
          receivingHours: [t('receivingHours'), describeReceivingHours(receivingHours, language)],
        }}
      />
    </FormDialog>
  );
};

import { customerIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { KnownCustomer } from '@haulnote/contract/planning/stop.schema';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { Button, Combobox, Group, Text, TextInput, useCombobox } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { IoPersonOutline } from 'react-icons/io5';
import { TextField, useField } from '../../../shared/forms/fields.component';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { useCustomerSuggestions } from '../../customers';
import { stopFormText } from '../stop-form.locales';
import { BLANK_STOP, type StopForm } from '../stop-values.rule';

interface CustomerFieldsProps {
  form: StopForm;
  onPick(customer: KnownCustomer): void;
}

/** A known customer's details are shown, not edited: other stops share them. */
export const CustomerFields = ({ form, onPick }: CustomerFieldsProps): ReactNode => {
  const t = useText(stopFormText);
  const label = useText(stopText);
  const combobox = useCombobox({ onDropdownClose: () => combobox.resetSelectedOption() });
  const name = useField({ form, name: 'customer.name' });
  const [customer, isKnown] = useWatch({
    control: form.control,
    name: ['customer', 'isKnownCustomer'],
  });
  const suggestions = useCustomerSuggestions(isKnown ? '' : customer.name);
  const twin = [...useCustomerSuggestions(isKnown ? '' : customer.taxId), ...suggestions].find(
    known => customerIdentityOf(known) === customerIdentityOf(customer),
  );

  const rename = (typed: string): void => {
    if (isKnown) {
      form.setValue('customer', BLANK_STOP.customer);
      form.setValue('isKnownCustomer', false);
    }
    name.onChange(typed);
    combobox.openDropdown();
    combobox.resetSelectedOption();
  };

  return (
    <>
      <Combobox
        store={combobox}
        shadow="md"
        withinPortal={false}
        onOptionSubmit={id => {
          suggestions.filter(known => known.id === id).forEach(onPick);
          combobox.closeDropdown();
        }}
      >
        <Combobox.Target>
          <TextInput
            {...name}
            value={customer.name}
            data-autofocus
            label={label('customer')}
            placeholder={t('customerHint')}
            onChange={({ target }) => rename(target.value)}
            onBlur={() => combobox.closeDropdown()}
          />
        </Combobox.Target>
        <Combobox.Dropdown hidden={suggestions.length === 0}>
          <Combobox.Options aria-label={t('knownCustomers')}>
            {suggestions.map(known => (
              <Combobox.Option key={known.id} value={known.id}>
                <Text fw={600} truncate>
                  {known.name}
                </Text>
                <Text size="xs" truncate>
                  {[known.taxId, known.addressText].filter(Boolean).join(' · ')}
                </Text>
              </Combobox.Option>
            ))}
          </Combobox.Options>
        </Combobox.Dropdown>
      </Combobox>
      {isKnown ? (
        <Banner tone="neutral" icon={IoPersonOutline}>
          {[customer.taxId, customer.phone, customer.email].filter(Boolean).join(' · ')}
          <Text size="xs">{t('knownCustomer')}</Text>
        </Banner>
      ) : (
        <>
          <Group grow gap="xs" align="flex-start">
            <TextField form={form} name="customer.taxId" label={label('taxId')} />
            <TextField form={form} name="customer.phone" label={t('phone')} type="tel" />
            <TextField form={form} name="customer.email" label={t('email')} type="email" />
          </Group>
          {twin && (
            <Banner
              tone="action"
              icon={IoPersonOutline}
              action={
                <Button variant="default" size="xs" flex="none" onClick={() => onPick(twin)}>
                  {t('useTwin')}
                </Button>
              }
            >
              {t('twin', { name: twin.name })}
            </Banner>
          )}
        </>
      )}
    </>
  );
};

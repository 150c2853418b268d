import type { SiteSuggestion } from '@haulnote/contract/customers/site.schema';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { Combobox, Group, Text, TextInput, useCombobox } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField, useField } from '../../../shared/forms/fields.component';
import { useIdentifiers, useText } from '../../../shared/i18n/text.hook';
import { useCustomerSuggestions, useSiteSuggestions } from '../../customers';
import { stopFormText } from '../stop-form.locales';
import type { StopForm } from '../stop-values.rule';

interface CustomerFieldsProps {
  form: StopForm;
  onPick(site: SiteSuggestion): void;
}

/** The stop's own name and contact. Typing a name offers the known sites. */
export const CustomerFields = ({ form, onPick }: CustomerFieldsProps): ReactNode => {
  const t = useText(stopFormText);
  const label = useText(stopText);
  const written = useIdentifiers();
  const combobox = useCombobox({ onDropdownClose: () => combobox.resetSelectedOption() });
  const name = useField({ form, name: 'customer.name' });
  const customer = useWatch({ control: form.control, name: 'customer' });
  const suggestions = useSiteSuggestions(combobox.dropdownOpened ? customer.name : '');
  // A name that is typed over keeps its tax id, so the form says whose that is.
  const owner = useCustomerSuggestions(customer.taxId).find(
    known =>
      written.taxId(known.taxId) === written.taxId(customer.taxId) && known.name !== customer.name,
  );

  const rename = (typed: string): void => {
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
                  {[written.taxId(known.taxId), written.address(known.addressText)]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
              </Combobox.Option>
            ))}
          </Combobox.Options>
        </Combobox.Dropdown>
      </Combobox>

      <Group grow gap="xs" align="flex-start">
        <TextField
          form={form}
          name="customer.taxId"
          label={label('taxId')}
          description={owner && /[1-9]/.test(owner.taxId) && t('taxIdOf', { name: owner.name })}
        />
        <TextField form={form} name="customer.phone" label={t('phone')} type="tel" />
        <TextField form={form} name="customer.email" label={t('email')} type="email" />
      </Group>
    </>
  );
};

import type { OccurrenceType } from '@haulnote/contract/deliveries/note.schema';
import { useState, type ReactNode } from 'react';
import { PickerField } from '../../../shared/forms/picker-field.component';
import { useText } from '../../../shared/i18n/text.hook';
import { OptionSheet } from '../../../shared/ui/option-sheet.component';
import { deliveriesText } from '../deliveries.locales';

interface OccurrenceFieldProps {
  types: readonly OccurrenceType[];
  code: string;
  isOptional: boolean;
  problem?: string;
  onChange(code: string): void;
}

export const OccurrenceField = ({
  types,
  code,
  isOptional,
  problem,
  onChange,
}: OccurrenceFieldProps): ReactNode => {
  const t = useText(deliveriesText);
  const [isOpen, setIsOpen] = useState(false);
  const offered = isOptional
    ? [{ code: '', label: t('noOccurrence'), requiresPhoto: false }, ...types]
    : types;
  const options = offered.map(type => ({
    value: type.code,
    label: type.label,
    hint: type.requiresPhoto ? t('needsPhoto') : undefined,
  }));
  const chosen = options.find(({ value }) => value === code);

  const choose = (value: string): void => {
    setIsOpen(false);
    onChange(value);
  };

  return (
    <PickerField
      label={t('occurrence')}
      icon="warning-outline"
      value={chosen?.label}
      placeholder={t('chooseOccurrence')}
      hint={chosen?.hint}
      problem={problem}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <OptionSheet
          title={t('occurrence')}
          options={options}
          chosen={code}
          onChoose={choose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
};

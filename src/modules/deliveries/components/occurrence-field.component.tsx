import type { OccurrenceType, Outcome } from '@haulnote/contract/deliveries/note.schema';
import { occurrencesFor } from '@haulnote/contract/deliveries/occurrence.rule';
import { termText } from '@haulnote/presentation/text/term.locales';
import { useState, type ReactNode } from 'react';
import { PickerField } from '../../../shared/forms/picker-field.component';
import { useText } from '../../../shared/i18n/text.hook';
import { OptionSheet, type Option } from '../../../shared/ui/option-sheet.component';
import { deliveriesText } from '../deliveries.locales';

interface OccurrenceFieldProps {
  label: string;
  types: readonly OccurrenceType[];
  /** Only the occurrences that can explain it are offered. */
  outcome: Outcome;
  code: string;
  problem?: string;
  startsOpen?: boolean;
  onChange(code: string): void;
}

export const OccurrenceField = ({
  label,
  types,
  outcome,
  code,
  problem,
  startsOpen = false,
  onChange,
}: OccurrenceFieldProps): ReactNode => {
  const t = useText(deliveriesText);
  const term = useText(termText);
  const [isOpen, setIsOpen] = useState(startsOpen);
  const groups = occurrencesFor(types, outcome);
  const options: Option<string>[] = [
    ...(outcome === 'delivered' ? [{ value: '', label: t('noOccurrence') }] : []),
    ...groups.flatMap(({ group, occurrences }) =>
      occurrences.map(type => ({
        value: type.code,
        label: type.label,
        hint: type.requiresPhoto ? t('needsPhoto') : undefined,
        group: groups.length > 1 ? term(`occurrenceGroup.${group}`) : undefined,
      })),
    ),
  ];
  const chosen = options.find(({ value }) => value === code);

  const choose = (value: string): void => {
    setIsOpen(false);
    onChange(value);
  };

  return (
    <PickerField
      label={label}
      icon="warning-outline"
      value={chosen?.label}
      placeholder={t('chooseOccurrence')}
      hint={chosen?.hint}
      problem={problem}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          chosen={code}
          onChoose={choose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
};

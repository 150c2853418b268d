import type { Outcome } from '@haulnote/contract/deliveries/note.schema';
import { fitsOutcome } from '@haulnote/contract/deliveries/occurrence.rule';
import { Select, type ComboboxItem } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useField, type Bound } from '../../../shared/forms/fields.component';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useSettledText } from '../../../shared/hooks/settled-text.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { describeError } from '../../../shared/i18n/describe-error.util';
import { useText } from '../../../shared/i18n/text.hook';
import { correctionsText } from '../corrections.locales';
import { correctionsRepository } from '../corrections.repository';
import type { NoteValues } from '../note-values.rule';

export const OccurrenceSelect = ({
  outcome,
  ...bound
}: Bound<NoteValues, { outcome: Outcome }>): ReactNode => {
  const t = useText(correctionsText);
  const common = useText(commonText);
  const field = useField(bound);
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<ComboboxItem | null>(null);
  const query = { status: 'active', q: useSettledText(typed) } as const;
  const { data, error } = useLiveQuery(correctionsRepository.occurrenceTypes, { query });
  const options = (data?.rows ?? [])
    .filter(type => fitsOutcome(type, outcome))
    .map(({ code, label }) => ({ value: code, label: `${code} · ${label}` }));
  const isListed = options.some(({ value }) => value === chosen?.value);

  return (
    <Select
      {...field}
      searchable
      allowDeselect={false}
      label={t('occurrence')}
      value={field.value as string | null}
      data={chosen && !isListed ? [...options, chosen] : options}
      filter={() => options}
      nothingFoundMessage={error ? describeError(error) : common(data ? 'noMatch' : 'loading')}
      onInput={({ currentTarget }) => setTyped(currentTarget.value)}
      onDropdownClose={() => setTyped('')}
      onChange={(code, option) => {
        setChosen(option);
        field.onChange(code);
      }}
    />
  );
};

import { Day } from '@haulnote/contract/core/value.schema';
import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useText } from '../../../shared/i18n/text.hook';
import { planText } from '../plan.locales';

// A date that is being typed passes through other dates.
const TYPING_PAUSE_MS = 600;

export const DayPicker = ({
  day,
  onChange,
}: {
  day: string;
  onChange(day: string): void;
}): ReactNode => {
  const [typed, setTyped] = useState(day);
  const report = useDebouncedCallback(
    (value: string) => v.is(Day, value) && onChange(value),
    TYPING_PAUSE_MS,
  );
  return (
    <TextInput
      type="date"
      aria-label={useText(planText)('day')}
      value={typed}
      onChange={({ target }) => {
        setTyped(target.value);
        report(target.value);
      }}
      onBlur={() => (v.is(Day, typed) ? report.flush() : setTyped(day))}
    />
  );
};

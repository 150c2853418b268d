import { localeOf } from '@haulnote/presentation/text/format';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useApp } from '../app.context';
import type { DatePickerProps } from '../device-views.interface';
import { commonText } from '../i18n/common.locales';
import { useFormat, useLanguage, useText } from '../i18n/text.hook';
import { PickerField } from './picker-field.component';
import type { Controlled } from './text-field.component';

export const dayOf = (moment: Date | number): string => dayjs(moment).format('YYYY-MM-DD');

type DateFieldProps<Values extends FieldValues> = Controlled<Values> &
  Pick<DatePickerProps, 'mode' | 'min' | 'max'> & {
    /** What an empty value stands for, such as "Now". */
    emptyLabel?: string;
  };

/** Holds `YYYY-MM-DD` in date mode, and an ISO time in datetime mode. */
export const DateField = <Values extends FieldValues>({
  control,
  name,
  mode,
  min,
  max,
  emptyLabel,
  ...frame
}: DateFieldProps<Values>): ReactNode => {
  const t = useText(commonText);
  const format = useFormat();
  const locale = localeOf(useLanguage());
  const { DatePicker } = useApp().device.views;
  const { field, fieldState } = useController({ control, name });
  const [openAt, setOpenAt] = useState<Date | null>(null);
  const isDay = mode === 'date';
  const describe = isDay ? format.day : format.dateTime;

  const pick = (picked: Date): void => {
    setOpenAt(null);
    field.onChange(isDay ? dayOf(picked) : picked.toISOString());
  };

  return (
    <PickerField
      {...frame}
      icon={isDay ? 'calendar-outline' : 'time-outline'}
      value={field.value ? describe(field.value) : emptyLabel}
      problem={fieldState.error?.message}
      onPress={() => setOpenAt(dayjs(field.value || undefined).toDate())}
    >
      {openAt && (
        <DatePicker
          mode={mode}
          value={openAt}
          min={min}
          max={max}
          locale={locale}
          labels={{ title: frame.label, confirm: t('confirm'), cancel: t('cancel') }}
          onPick={pick}
          onCancel={() => setOpenAt(null)}
        />
      )}
    </PickerField>
  );
};

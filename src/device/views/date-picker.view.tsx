import type { ReactNode } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DatePickerProps } from '../../shared/device-views.interface';
import { palette } from '../../shared/theme';

export const DatePicker = ({
  mode,
  value,
  min,
  max,
  locale,
  labels,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode => (
  <DateTimePickerModal
    isVisible
    mode={mode}
    date={value}
    // A wrong phone clock can cross the bounds, and the library throws when they cross.
    minimumDate={min && max && min > max ? undefined : min}
    maximumDate={max}
    locale={locale}
    confirmTextIOS={labels.confirm}
    cancelTextIOS={labels.cancel}
    buttonTextColorIOS={palette.link}
    positiveButton={{ label: labels.confirm }}
    negativeButton={{ label: labels.cancel }}
    onConfirm={onPick}
    onCancel={onCancel}
  />
);

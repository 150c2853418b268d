import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import type { DatePickerProps } from '../../../src/shared/device-views.interface';
import { Button } from '../../../src/shared/ui/button.component';
import { Sheet } from '../../../src/shared/ui/sheet.component';

export const DatePicker = ({
  mode,
  value,
  labels,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode => {
  const isDay = mode === 'date';
  const [typed, setTyped] = useState(
    dayjs(value).format(isDay ? 'YYYY-MM-DD' : 'YYYY-MM-DDTHH:mm'),
  );
  return (
    <Sheet title={labels.title} onClose={onCancel}>
      <input
        type={isDay ? 'date' : 'datetime-local'}
        aria-label={labels.title}
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
        style={{ padding: 16, font: '16px system-ui' }}
      />
      <Button
        label={labels.confirm}
        disabled={!typed}
        onPress={() => onPick(dayjs(typed).toDate())}
      />
    </Sheet>
  );
};

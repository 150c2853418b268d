import { addMonths } from '@haulnote/contract/timesheets/month.rule';
import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import { ActionIcon, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoChevronBackOutline, IoChevronForwardOutline } from 'react-icons/io5';
import { useText } from '../../../shared/i18n/text.hook';
import { usePresentMonth } from '../hooks/present-month.hook';
import { useTimesheetFormat } from '../hooks/timesheet-format.hook';

interface MonthStepperProps {
  month: string;
  onChange(month: string): void;
}

export const MonthStepper = ({ month, onChange }: MonthStepperProps): ReactNode => {
  const t = useText(timesheetText);
  const format = useTimesheetFormat();
  const presentMonth = usePresentMonth();
  return (
    <Group gap="xs" wrap="nowrap">
      <ActionIcon
        variant="default"
        size={36}
        aria-label={t('previousMonth')}
        onClick={() => onChange(addMonths(month, -1))}
      >
        <IoChevronBackOutline size={18} aria-hidden />
      </ActionIcon>
      <Text fw={700} miw={140} ta="center" aria-live="polite">
        {format.month(month)}
      </Text>
      <ActionIcon
        variant="default"
        size={36}
        aria-label={t('nextMonth')}
        disabled={month >= presentMonth}
        onClick={() => onChange(addMonths(month, 1))}
      >
        <IoChevronForwardOutline size={18} aria-hidden />
      </ActionIcon>
    </Group>
  );
};

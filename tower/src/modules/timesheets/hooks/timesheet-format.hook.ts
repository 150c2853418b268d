import {
  createTimesheetFormat,
  type TimesheetFormat,
} from '@haulnote/presentation/timesheets/timesheet-wording.util';
import { useMemo } from 'react';
import { useLanguage } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';

export const useTimesheetFormat = (): TimesheetFormat => {
  const language = useLanguage();
  const { timeZone } = useSession().company;
  return useMemo(() => createTimesheetFormat(language, timeZone), [language, timeZone]);
};

import { figuresUnder, type Figure } from '@haulnote/contract/timesheets/timesheet.rule';
import { useSession } from '../../../shared/session.context';

export const useFigures = (): readonly Figure[] => figuresUnder(useSession().company.drivingRules);

import { monthAt } from '@haulnote/contract/timesheets/month.rule';
import { useSession } from '../../../shared/session.context';

export const usePresentMonth = (): string => monthAt(Date.now(), useSession().company.timeZone);

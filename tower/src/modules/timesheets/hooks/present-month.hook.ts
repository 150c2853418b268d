import { monthAt } from '@haulnote/contract/timesheets/month.rule';
import { serverNow } from '../../../core/server-clock';
import { useSession } from '../../../shared/session.context';

export const usePresentMonth = (): string => monthAt(serverNow(), useSession().company.timeZone);

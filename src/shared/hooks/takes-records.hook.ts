import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useAppSelector } from '../../store/store.hook';
import { selectIsWithdrawn } from '../../store/trips/trips.selector';

/** Whether the driver can add expenses and journey events. A finished trip still takes late ones. */
export const useTakesRecords = ({ id, status }: Trip): boolean =>
  !useAppSelector(state => selectIsWithdrawn(state, id)) &&
  (status === 'in_progress' || status === 'finished');

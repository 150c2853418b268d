import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useAppSelector } from '../../../store/store.hook';
import { selectIsWithdrawn } from '../../catalog';

/** Whether the driver can add to this trip: it is running, and it is still theirs. */
export const useIsRunning = (trip: Trip): boolean =>
  !useAppSelector(state => selectIsWithdrawn(state, trip.id)) && trip.status === 'in_progress';

/** Whether the driver can add expenses and journey events. A finished trip still takes late ones. */
export const useTakesRecords = ({ id, status }: Trip): boolean =>
  !useAppSelector(state => selectIsWithdrawn(state, id)) &&
  (status === 'in_progress' || status === 'finished');

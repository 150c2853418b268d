import type { RootState } from '../../../store/root.reducer';
import { selectActiveTrip, selectProfile } from '../../catalog';

export const selectTracksTrips = (state: RootState): boolean =>
  selectProfile(state)?.company.tracksTrips === true;

export const selectKnowsOfTracking = (state: RootState): boolean =>
  state.points.knowsOfTracking === true;

export const selectIsTrackingDue = (state: RootState): boolean =>
  selectTracksTrips(state) && selectKnowsOfTracking(state) && selectActiveTrip(state) !== undefined;

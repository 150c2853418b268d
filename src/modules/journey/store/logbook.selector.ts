import { DRIVING_PRESETS, type DrivingPreset } from '@haulnote/contract/journey/driving-presets';
import type { LoggedTrip } from '@haulnote/contract/journey/logbook.rule';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../../store/root.reducer';
import { selectProfile, selectActiveTrip, selectTrips } from '../../catalog';

/** Null when the company keeps no driving clocks. */
export const selectDrivingPreset = (state: RootState): DrivingPreset | null =>
  DRIVING_PRESETS[selectProfile(state)?.company.drivingRules ?? 'none'];

export const selectLogbook = createSelector(
  [selectTrips, (state: RootState) => selectActiveTrip(state)?.id],
  (trips, activeId): LoggedTrip[] =>
    Object.values(trips).map(({ id, endedAt, journeyEvents }) => ({
      id,
      endedAt,
      journeyEvents,
      isRunning: id === activeId,
    })),
);

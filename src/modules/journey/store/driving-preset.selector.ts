import { DRIVING_PRESETS, type DrivingPreset } from '@haulnote/contract/journey/driving-presets';
import type { RootState } from '../../../store/root.reducer';
import { selectProfile } from '../../catalog';

/** Null when the company keeps no driving clocks. */
export const selectDrivingPreset = (state: RootState): DrivingPreset | null =>
  DRIVING_PRESETS[selectProfile(state)?.company.drivingRules ?? 'none'];

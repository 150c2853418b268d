import type { Fillings } from '../../shared/module.interface';
import { StopCorrectionButtons } from './components/stop-buttons.component';
import { TripCorrections } from './components/trip-corrections.component';

export const slots: Fillings = {
  tripCorrections: TripCorrections,
  deliveryActions: StopCorrectionButtons,
};

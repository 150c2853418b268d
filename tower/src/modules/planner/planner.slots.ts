import type { Fillings } from '../../shared/module.interface';
import { TripBestOrder } from './components/trip-best-order.component';
import { TripWarnings } from './components/trip-warnings.component';

export const slots: Fillings = { tripStopTools: TripBestOrder, tripWarnings: TripWarnings };

import type { Fillings } from '../../shared/module.interface';
import { TripDeviations } from './components/trip-deviations.component';

export const slots: Fillings = { tripDeviations: TripDeviations };

import type { Fillings } from '../../shared/module.interface';
import { TripFields } from './components/trip-fields.component';

export const slots: Fillings = { tripFields: TripFields };

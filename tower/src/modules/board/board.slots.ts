import type { Fillings } from '../../shared/module.interface';
import { TripTrack } from './components/trip-track.component';

export const slots: Fillings = { tripTrack: TripTrack };

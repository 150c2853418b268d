import type { Fillings } from '../../shared/module.interface';
import { CloseTripButton } from './components/close-trip-button.component';

export const slots: Fillings = { tripActions: CloseTripButton };

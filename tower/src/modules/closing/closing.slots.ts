import type { Fillings } from '../../shared/module.interface';
import { ClosedBadge, CloseTripButton } from './components/close-trip-button.component';

export const slots: Fillings = { tripBadges: ClosedBadge, tripActions: CloseTripButton };

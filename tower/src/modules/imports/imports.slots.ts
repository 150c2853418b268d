import type { Fillings } from '../../shared/module.interface';
import { ImportButton } from './components/import-button.component';
import { PinOffer } from './components/pin-offer.component';

export const slots: Fillings = { tripListActions: ImportButton, deliveryActions: PinOffer };

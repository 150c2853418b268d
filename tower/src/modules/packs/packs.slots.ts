import type { Fillings } from '../../shared/module.interface';
import { InvoicePacks, PacksButton } from './components/pack-links.component';

export const slots: Fillings = {
  closedTripActions: PacksButton,
  invoiceListActions: PacksButton,
  invoicePacks: InvoicePacks,
};

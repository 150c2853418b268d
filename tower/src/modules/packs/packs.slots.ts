import type { Fillings } from '../../shared/module.interface';
import { InvoicePacks, PacksButton } from './components/pack-links.component';

export const slots: Fillings = { invoiceListActions: PacksButton, invoicePacks: InvoicePacks };

import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { InvoicePacks, PacksButton } from './components/pack-links.component';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'invoices/packs',
      lazy: lazyPage(() => import('./screens/packs/packs.screen'), 'PacksScreen'),
    },
  ],
  slots: { invoiceListActions: PacksButton, invoicePacks: InvoicePacks },
};

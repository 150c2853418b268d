import { IoDocumentTextOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { invoicesText } from './invoices.locales';

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'invoices',
      lazy: lazyPage(() => import('./screens/invoices/invoices.screen'), 'InvoicesScreen'),
    },
    {
      path: 'invoices/:id',
      lazy: lazyPage(() => import('./screens/invoice/invoice.screen'), 'InvoiceScreen'),
    },
  ],
  nav: [
    {
      to: '/invoices',
      icon: IoDocumentTextOutline,
      text: invoicesText,
      label: 'title',
      section: 'operations',
      order: 27,
    },
  ],
};

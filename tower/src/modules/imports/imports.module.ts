import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';

const loadRegisterScreens = () => import('./screens/register-import/register-import.screen');

export const towerModule: TowerModule = {
  routes: [
    {
      path: 'trips/import',
      lazy: lazyPage(() => import('./screens/import/import.screen'), 'ImportScreen'),
    },
    { path: 'drivers/import', lazy: lazyPage(loadRegisterScreens, 'DriversImportScreen') },
    { path: 'vehicles/import', lazy: lazyPage(loadRegisterScreens, 'VehiclesImportScreen') },
    { path: 'customers/import', lazy: lazyPage(loadRegisterScreens, 'SitesImportScreen') },
  ],
};

import { IoCubeOutline } from 'react-icons/io5';
import { lazyPage } from '../../shared/lazy-page.util';
import type { TowerModule } from '../../shared/module.interface';
import { tripsText } from './trips.locales';

export const towerModule: TowerModule = {
  routes: [
    { path: 'trips', lazy: lazyPage(() => import('./screens/trips/trips.screen'), 'TripsScreen') },
    { path: 'trips/:id', lazy: lazyPage(() => import('./screens/trip/trip.screen'), 'TripScreen') },
  ],
  nav: [
    {
      to: '/trips',
      icon: IoCubeOutline,
      text: tripsText,
      label: 'title',
      section: 'operations',
      order: 20,
    },
  ],
};

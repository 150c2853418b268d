import { IoCubeOutline } from 'react-icons/io5';
import type { TowerModule } from '../../shared/module.interface';
import { TripScreen } from './screens/trip/trip.screen';
import { TripsScreen } from './screens/trips/trips.screen';
import { tripsText } from './trips.locales';

export const towerModule: TowerModule = {
  routes: [
    { path: 'trips', Component: TripsScreen },
    { path: 'trips/:id', Component: TripScreen },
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

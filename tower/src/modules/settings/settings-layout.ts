import { lazyPage } from '../../shared/lazy-page.util';

/** The layout route of the Settings tabs, which come from more than one module. */
export const lazySettingsLayout = lazyPage(
  () => import('./components/settings-page.component'),
  'SettingsPage',
);

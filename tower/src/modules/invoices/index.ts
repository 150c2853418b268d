export { UnnamedBanner } from './components/unnamed-banner.component';

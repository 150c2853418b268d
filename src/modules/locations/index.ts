export { TrackingDisclosure, TrackingStatus } from './components/tracking-notices.component';
export { selectTracksTrips } from './store/tracking.selector';

export { MapView, type MapViewPin } from './components/map-view.component';

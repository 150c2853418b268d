export { MapView, type MapViewPin } from './components/map-view.component';
export { PlaceFields } from './components/place-fields.component';
export { isSameAddress, useTypedPlace } from './hooks/typed-place.hook';
export { placeText } from './place.locales';

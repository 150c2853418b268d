import { useState, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { ignore } from '../../core/async.util';
import type { MapProps } from '../../shared/device-views.interface';
import { prepareTileFiles, type TileFiles } from './map-folder';
import { NativeMap } from './native-map.view';
import { PageMap } from './page-map.view';

/**
 * react-native-maps crashes on Android without a Google key, so such a build shows the Leaflet page.
 * So does any build whose tile files are not ready, as on a first launch or a full phone.
 */
export const createMapView = ({
  hasGoogleKey,
}: {
  hasGoogleKey: boolean;
}): ComponentType<MapProps> => {
  let prepared: TileFiles | null = null;
  if (Platform.OS === 'ios' || hasGoogleKey) {
    prepareTileFiles().then(files => (prepared = files), ignore);
  }
  return function DeliveriesMap(props) {
    // Chosen once, so that a map in use is not replaced under the driver's finger.
    const [tiles] = useState(prepared);
    return tiles ? <NativeMap {...props} tiles={tiles} /> : <PageMap {...props} />;
  };
};

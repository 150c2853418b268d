import { TILE_SIZE } from '@haulnote/contract/map/tile.rule';
import {
  FRAME_MARGIN,
  homeFrame,
  LAND_COLOUR,
  MAP_CREDIT,
  MAX_ZOOM,
} from '@haulnote/contract/map/view.rule';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';
import type { MapProps } from '../../shared/device-views.interface';
import { palette, space } from '../../shared/theme';
import { Text } from '../../shared/ui/text.component';
import { urlTemplateOf, type TileFiles } from './map-folder';
import { closestZoomAt, cornersToFit, stackLayers } from './native-map.rule';
import { PositionMarker, StopMarkers, toLatLng } from './native-pins.view';

/** react-native-maps, with the bundled tiles and the company's streets in place of Apple's or Google's. */
export const NativeMap = ({
  tiles,
  streets,
  frame,
  pins,
  position,
  onPinPress,
}: MapProps & { tiles: TileFiles }): ReactNode => {
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [width, setWidth] = useState(0);
  const [closestZoom, setClosestZoom] = useState(MAX_ZOOM);
  const areas = useMemo(() => [...tiles.areas, ...streets.areas], [tiles, streets.areas]);
  const layers = useMemo(() => stackLayers(tiles.areas, streets.keys), [tiles, streets.keys]);
  const urlTemplates = { pack: tiles.urlTemplate, streets: urlTemplateOf(streets) };
  // iOS stacks layers as they are added, and neither system asks again for a tile that was missing.
  // So all but the lowest are added afresh when a tile arrives.
  const newestKey = streets.keys.at(-1);

  // Android throws if it is asked to fit before it has a size.
  useEffect(() => {
    if (!isReady || !width) return;
    const points = frame.length ? frame : homeFrame(areas);
    const room = width - FRAME_MARGIN.left - FRAME_MARGIN.right;
    const corners = cornersToFit(areas, points, room).map(toLatLng);
    map.current?.fitToCoordinates(corners, { edgePadding: FRAME_MARGIN, animated: false });
  }, [areas, frame, isReady, width]);

  return (
    <View style={styles.ground} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        userInterfaceStyle="light"
        maxZoomLevel={closestZoom}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={({ latitude, longitude }) =>
          setClosestZoom(closestZoomAt(areas, { lat: latitude, lng: longitude }))
        }
      >
        {layers.map(({ source, ...layer }, index) => (
          <UrlTile
            key={index && `${index} ${newestKey}`}
            {...layer}
            urlTemplate={urlTemplates[source]}
            tileSize={TILE_SIZE}
            zIndex={index}
            shouldReplaceMapContent={index === 0}
          />
        ))}
        <PositionMarker position={position} />
        <StopMarkers pins={pins} onPinPress={onPinPress} />
      </MapView>
      <Text variant="meta" maxFontSizeMultiplier={1.2} style={styles.credit}>
        {MAP_CREDIT}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: LAND_COLOUR },
  // At the top, since Apple's and Google's own marks take the lower corners.
  credit: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: space.sm,
    borderBottomLeftRadius: space.sm,
    backgroundColor: palette.card,
  },
});

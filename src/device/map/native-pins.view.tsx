import type { Point } from '@haulnote/contract/core/place.util';
import { fanOut, PIN_SIZE } from '@haulnote/contract/map/view.rule';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker, type LatLng } from 'react-native-maps';
import type { MapProps } from '../../shared/device-views.interface';
import { layout, palette, radius, space, TOUCH_TARGET } from '../../shared/theme';
import { Text } from '../../shared/ui/text.component';

export const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

export const StopMarkers = memo(
  ({ pins, onPinPress }: Pick<MapProps, 'pins' | 'onPinPress'>): ReactNode =>
    fanOut(pins).map(({ id, text, label, colour, shift, ...point }) => (
      <Marker
        // Android keeps a picture of the pin, which only a new marker is sure to replace.
        key={`${id} ${text} ${colour}`}
        coordinate={toLatLng(point)}
        // Google Maps reads the anchor, and Apple Maps the offset.
        anchor={{ x: 0.5 - shift.x / TOUCH_TARGET, y: 0.5 - shift.y / TOUCH_TARGET }}
        centerOffset={shift}
        zIndex={1}
        accessibilityLabel={label}
        onPress={() => onPinPress(id)}
      >
        <View collapsable={false} style={styles.target}>
          <View style={[styles.disc, styles.stop, { backgroundColor: colour }]}>
            <Text variant="title" colour={palette.onFill} allowFontScaling={false}>
              {text}
            </Text>
          </View>
        </View>
      </Marker>
    )),
);

export const PositionMarker = ({ position }: Pick<MapProps, 'position'>): ReactNode =>
  position && (
    <Marker
      coordinate={toLatLng(position)}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={position.label}
    >
      <View style={[styles.target, styles.disc, styles.ring]}>
        <View style={[styles.disc, styles.position]} />
      </View>
    </Marker>
  );

const styles = StyleSheet.create({
  target: { ...layout.centred, width: TOUCH_TARGET, height: TOUCH_TARGET },
  disc: {
    ...layout.centred,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palette.card,
  },
  stop: { minWidth: PIN_SIZE, height: PIN_SIZE, paddingHorizontal: space.xs },
  ring: { borderColor: palette.text, backgroundColor: `${palette.backdrop}24` },
  position: { width: 20, height: 20, backgroundColor: palette.text },
});

import type { Coordinates } from '@noshwheel/contract';
import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Config } from 'react-native-config';
import MapView, { type EdgePadding, Marker } from 'react-native-maps';

import { USER_DOT_STYLE } from '../../theme';
import type { MapRegion } from '../../utils/search/mapRegion';
import { getStillRegion, PIN_CLEARANCE } from '../mapBounds';
import type { PinMapProps } from '../PlatformComponents';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** In points. Android throws when it fits a region into a map that its padding covers. */
const MIN_UNPADDED_HEIGHT = PIN_CLEARANCE.top + PIN_CLEARANCE.bottom + 16;

/** Google Maps crashes the Android app when it mounts without a key. iOS uses Apple Maps. */
export function isMapAvailable(): boolean {
  return Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
}

function getCorners(region: MapRegion): Coordinates[] {
  return [-0.5, 0.5].map(offset => ({
    latitude: region.latitude + offset * region.latitudeDelta,
    longitude: region.longitude + offset * region.longitudeDelta,
  }));
}

function getMapPadding({ top = 0, bottom = 0 }: Partial<EdgePadding>, height: number): EdgePadding {
  const maxBottom = Math.max(height - top - MIN_UNPADDED_HEIGHT, 0);
  return { top, right: 0, bottom: Math.min(bottom, maxBottom), left: 0 };
}

export function PinMap({
  initialRegion,
  pins,
  userPosition,
  padding = {},
  isStill = false,
  onCenterChange,
  onPinPress,
  ref,
}: PinMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const [requestedRegion, setRequestedRegion] = useState<MapRegion | null>(null);
  const hasSize = height > 0;

  useImperativeHandle(ref, () => ({
    // The copy makes a repeated request move the map again.
    showRegion: region => setRequestedRegion({ ...region }),
  }));

  // Android drops a camera command before the map is ready, and throws on one while it has no size.
  useEffect(() => {
    if (isReady && hasSize && requestedRegion) {
      mapRef.current?.fitToCoordinates(getCorners(requestedRegion), {
        edgePadding: PIN_CLEARANCE,
        // On Android, a change of `padding` would stop the animation short of the region.
        animated: Platform.OS === 'ios',
      });
    }
  }, [isReady, hasSize, requestedRegion]);

  return (
    <View aria-hidden={isStill} style={[StyleSheet.absoluteFill, isStill && styles.still]}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        region={isStill ? getStillRegion(pins, userPosition) : undefined}
        // Also keeps the provider's logo and legal link visible, as its terms require.
        mapPadding={getMapPadding(padding, height)}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={({ latitude, longitude }) =>
          onCenterChange?.({ latitude, longitude })
        }
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
      >
        {/* `showsUserLocation` would track the device, and on iOS prompt for the permission. */}
        {userPosition && (
          <Marker coordinate={userPosition} title="Your position" anchor={CENTER_ANCHOR}>
            <View style={USER_DOT_STYLE} />
          </Marker>
        )}
        {pins.map(pin => (
          <Marker
            key={pin.id}
            coordinate={{ latitude: pin.latitude, longitude: pin.longitude }}
            // Screen readers speak these two. `accessibilityLabel` never reaches the native marker.
            title={pin.title}
            description={pin.description}
            // Android uses only the hue of this color.
            pinColor={pin.color}
            tracksViewChanges={false}
            onPress={() => onPinPress?.(pin.id)}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  still: { pointerEvents: 'none' },
});

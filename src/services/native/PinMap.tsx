import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Config } from 'react-native-config';
import MapView, { Marker } from 'react-native-maps';

import type { PinMapProps } from '../PlatformComponents';

/** Google Maps crashes the Android app when it mounts without a key. iOS uses Apple Maps. */
export function isMapAvailable(): boolean {
  return Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
}

export function PinMap({
  initialRegion,
  pins,
  onCenterChange,
  onPinPress,
  ref,
}: PinMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);

  useImperativeHandle(ref, () => ({
    showRegion: region => mapRef.current?.animateToRegion(region),
  }));

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      onRegionChangeComplete={({ latitude, longitude }) => onCenterChange({ latitude, longitude })}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
    >
      {pins.map(pin => (
        <Marker
          key={pin.id}
          coordinate={{ latitude: pin.latitude, longitude: pin.longitude }}
          title={pin.title}
          accessibilityLabel={pin.accessibilityLabel}
          // Android uses only the hue of this color.
          pinColor={pin.color}
          tracksViewChanges={false}
          onPress={() => onPinPress(pin.id)}
        />
      ))}
    </MapView>
  );
}

import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';
import { SIZE } from '../../styles/tokens';
import { METRES_PER_DEGREE, reachOf, type MapProps } from './geometry';

const toPoint = ({ lat, lng }: MapProps['position']) => ({ latitude: lat, longitude: lng });

/** Follows the position and takes no gestures, so the screen around it scrolls. */
export function PositionMap({ position, track = [], colour }: MapProps) {
  // Android crashes when a map is mounted in a build that has no key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey) return null;

  const centre = toPoint(position);
  const span = (2 * reachOf(position, track)) / METRES_PER_DEGREE;
  return (
    <View accessible role="img" aria-label="Map of the watch's position" style={styles.frame}>
      <MapView
        style={StyleSheet.absoluteFill}
        region={{ ...centre, latitudeDelta: span, longitudeDelta: span }}
        toolbarEnabled={false}
      >
        {track.length > 0 && (
          <Polyline
            coordinates={[...track.map(toPoint), centre]}
            strokeColor={colour}
            strokeWidth={3}
          />
        )}
        <Circle
          center={centre}
          radius={position.accuracyM}
          strokeColor={colour}
          fillColor={`${colour}26`}
        />
        <Marker coordinate={centre} pinColor={colour} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: SIZE.map, pointerEvents: 'none' } });

import { METRES_PER_DEGREE, metresPerDegreeEast, type Point } from '@family-sos/contract';
import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';
import { LAST_KNOWN_PIN, SIZE } from '../../styles/tokens';
import { frameOf, mapLabel, radiusOf, type MapProps } from './geometry';
import { MapSketch } from './MapSketch';

const toCoordinate = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

/** Follows the position and takes no gestures, so the screen around it scrolls. */
export function PositionMap(props: MapProps) {
  // Android crashes when a map is mounted in a build that has no key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey) {
    return <MapSketch {...props} />;
  }

  const { position, track = [], areas = [], colour, lastKnown } = props;
  const { centre, reachM } = frameOf(props);
  const here = toCoordinate(position);
  return (
    <View accessible role="img" aria-label={mapLabel(props)} style={styles.frame}>
      <MapView
        style={StyleSheet.absoluteFill}
        region={{
          ...toCoordinate(centre),
          latitudeDelta: Math.min((2 * reachM) / METRES_PER_DEGREE, 170),
          longitudeDelta: Math.min((2 * reachM) / metresPerDegreeEast(centre.lat), 350),
        }}
        toolbarEnabled={false}
      >
        {areas.map(area => (
          <Circle
            key={area.id}
            center={toCoordinate(area)}
            radius={radiusOf(area, reachM)}
            strokeColor={colour}
            fillColor={`${colour}26`}
          />
        ))}
        {track.length > 0 && (
          <Polyline
            coordinates={[...track.map(toCoordinate), here]}
            strokeColor={colour}
            strokeWidth={3}
          />
        )}
        <Circle
          center={here}
          radius={position.accuracyM}
          strokeColor={colour}
          fillColor={`${colour}26`}
        />
        <Marker
          coordinate={here}
          {...(lastKnown ? LAST_KNOWN_PIN : { pinColor: colour, opacity: 1 })}
        />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: SIZE.map, pointerEvents: 'none' } });

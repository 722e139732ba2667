import { createElement } from 'react';
import { Platform } from 'react-native';

/** From 0 to 360, of a colour written as #RRGGBB. */
function hueOf(colour) {
  const [red, green, blue] = colour.match(/\w\w/g).map(hex => parseInt(hex, 16));
  const angle = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return Math.round((angle * 180) / Math.PI + 360) % 360;
}

/** MarkerManager.java keeps only the hue of a pin's colour, so on Android a grey pin is a bright one. */
function Marker({ pinColor, ...props }) {
  const colour = Platform.OS === 'android' ? undefined : pinColor;
  return createElement('MapMarker', { ...props, colour, hue: hueOf(pinColor) });
}

/** react-native-maps, as elements that a test can find by their type. */
export const maps = {
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  Marker,
  Polyline: 'MapPolyline',
};

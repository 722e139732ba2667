/** The preview uses no tile service. */
export { MapSketch as PositionMap } from './MapSketch';

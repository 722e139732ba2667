import type { Geocoder } from './look-ups.js';

export declare function nominatimGeocoder(url: string): Geocoder;

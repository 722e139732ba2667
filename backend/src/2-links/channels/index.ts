export * from './baresip.js';
export * from './channels.js';
export * from './ichnaea.js';
export * from './kannel.js';
export * from './look-ups.js';
export * from './nominatim.js';
export * from './push-relay.js';
export { connectTo, isLoopback } from './server-url.js';
export * from './smtp.js';

import { ichnaeaLocator, nominatimGeocoder } from '@family-sos/backend';
import { startWorld } from '../support/index.js';

export const HOME = { lat: 51.14648, lng: 0.87376 };
export const northOf = (place, metres) => ({ ...place, lat: place.lat + metres / 111_320 });

/** Router n has its own address. A mast is `[area, id]`. */
function heard(routers, mast) {
  const cells = mast ? `1,1,234,15,${mast.join()},100` : '0';
  const wifi = routers.map(n =>
    typeof n === 'string' ? n : `Net${n},3c:00:00:00:00:${n.toString(16)},-65`,
  );
  return [cells, routers.length, ...wifi].join();
}

/** A family whose watch says only what the test makes it say, with stubs as look-up servers. */
export async function locatedFamily({ locator, geocoder, ...options } = {}) {
  const lookUps = {
    locator: locator ? ichnaeaLocator(locator.url) : null,
    geocoder: geocoder ? nominatimGeocoder(geocoder.url) : null,
  };
  const world = await startWorld({ lookUps });
  const family = await world.family({ watch: 'raw', people: ['Anna'], ...options });
  const { watch, anna, watchId } = family;
  const { sql } = world.backend.database;

  async function frame(word, { routers = [], mast, ...fields }) {
    const body = await watch.body({ fix: 'lat' in fields, ...fields });
    watch.send(`${word},${body.replace(/,0,0$/, '')},${heard(routers, mast)}`);
  }
  const rows = table => sql.selectFrom(table).selectAll().execute();

  return {
    ...family,
    world,
    rows,
    lookUpJobs: async () => (await rows('jobs')).filter(({ lane }) => lane === 'look-up'),
    latest: async () => (await anna.get(`watches/${watchId}/positions/latest`)).position,
    /** Reports 10 s after the last time. Without `lat` it has no fix. */
    async report({ word = 'UD_LTE', ...fields }) {
      await world.skip(10);
      await frame(word, fields);
      await watch.heartbeat();
    },
    async sos(fields) {
      await world.skip(10);
      await frame('AL_LTE', { ...fields, status: 'sos' });
      await watch.expect('AL');
    },
  };
}

import { randomUUID } from 'node:crypto';

/** Stores a position for each time, along a winding walk, far quicker than a watch could. */
export async function storeWalk(world, watchId, times) {
  const rows = times.map((recordedAt, step) => {
    const turn = (2 * Math.PI * step) / times.length;
    return {
      ...{ id: randomUUID(), watchId, recordedAt, source: 'gps', accuracyM: 12 },
      lat: 51.14648 + 0.004 * Math.sin(turn) + 0.0006 * Math.sin(9 * turn),
      lng: 0.87376 + 0.008 * Math.cos(0.9 * turn) + 0.0006 * Math.cos(13 * turn),
      address: `${step + 1} Mill Lane, Sampleford`,
    };
  });
  const { sql } = world.backend.database;
  while (rows.length > 0) await sql.insertInto('positions').values(rows.splice(0, 1000)).execute();
}

/** Yesterday's date in UTC, and a time for every 10 seconds of it. */
export function fullDayBefore(now) {
  const day = new Date(now - 86_400_000).toISOString().slice(0, 10);
  return { day, times: Array.from({ length: 8640 }, (_, step) => Date.parse(day) + step * 10_000) };
}

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instant } from '../src/1-base/database/instant.js';

test('any run of times, near together or far apart, reads as Date writes it', () => {
  const steps = fc.array(fc.oneof(fc.integer({ min: -9e6, max: 9e6 }), fc.integer()));
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 5e12 }), steps, (start, offsets) => {
      const times = offsets.map(offset => start + offset);
      expect(times.map(instant)).toEqual(times.map(time => new Date(time).toISOString()));
    }),
    { seed: 1 },
  );
});

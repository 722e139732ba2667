import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { isSupportedNode } from '../../scripts/setup.js';

const require = createRequire(import.meta.url);
const rangeOf = manifest => require(manifest).engines.node;
const { satisfies } = createRequire(require.resolve('react-native/package.json'))('semver');

const EDGES = '18.20.8 20.9.0 20.19.3 20.19.4 21.7.3 22.12.0 22.13.0 23.11.0 24.2.0 24.3.0 25.0.0';

test('the setup and `engines` take just the versions of Node that React Native takes', () => {
  const takenBy = range => EDGES.split(' ').filter(version => satisfies(version, range));
  const wanted = takenBy(rangeOf('react-native/package.json'));
  expect(takenBy(rangeOf('../../package.json'))).toEqual(wanted);
  expect(EDGES.split(' ').filter(isSupportedNode)).toEqual(wanted);
});

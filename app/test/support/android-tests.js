// Every test runs under the iOS preset. This file says which run under Android's as well.
const { readFileSync } = require('node:fs');
const { basename } = require('node:path');

/** These are about notifications or native modules, which differ between the platforms throughout. */
const WHOLE_FILES = /^(being-woken|closed-app|crash-reports|notifications|shade)\./;

/**
 * Elsewhere a test counts if its name or its code has one of these: the platform itself, or a fake
 * that behaves differently on Android (the map, the phone's contacts, an answer that is cut off).
 */
const SIGNS = /acceptance check|Android|Platform|MapView|MapMarker|addressBook|cut off/;

const runsOnAndroid = (path, code) => WHOLE_FILES.test(basename(path)) || SIGNS.test(code);

exports.fileRunsOnAndroid = path => runsOnAndroid(path, readFileSync(path, 'utf8'));

/** A test whose code cannot be found by its name, such as one of `test.each`, runs. */
exports.testRunsOnAndroid = (path, name) => {
  const tests = readFileSync(path, 'utf8').split(/^ *test\b/m);
  const code = tests.find(text => text.replaceAll('\\', '').includes(name));
  return code === undefined || runsOnAndroid(path, code);
};

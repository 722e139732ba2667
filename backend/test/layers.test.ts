import { fileURLToPath } from 'node:url';
import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({
  cwd: fileURLToPath(new URL('../..', import.meta.url)),
  ruleFilter: ({ ruleId }) => ruleId.startsWith('layers/'),
  // Without types, so that a file need not exist.
  overrideConfig: { languageOptions: { parserOptions: { projectService: false } } },
});

async function faultsOf(folder, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath: `backend/src/${folder}/new.ts` });
  return messages.map(({ message }) => message);
}

test.each([
  [
    '1-base/log',
    "import { a } from '../../5-alerting/alerts/a.js'",
    'not import 5-alerting/alerts',
  ],
  ['1-base/log', "export * from '../database/a.js'", 'not import 1-base/database'],
  ['1-base/log', "await import('../../index.js')", 'not import index.js'],
  [
    '5-alerting/alerts',
    "import type { A } from '../escalation/a.js'",
    'not import 5-alerting/escalation',
  ],
  ['4-features/unlisted', 'export {}', 'Add 4-features/unlisted'],
  ['5-alerting/alerts', "sql.updateTable('alertSteps')", 'Only 5-alerting/escalation may write'],
  ['6-top/family', "sql.deleteFrom('users')", 'Only 3-people/sign-in may write'],
  ['6-top/family', "PreparedQuery.insert('jobs')", 'Only 1-base/jobs may write'],
  ['4-features/positions', "sql.selectFrom('alerts')", 'may not read alerts'],
  ['3-people/sign-in', "query.leftJoin('devices as d', 'a', 'b')", 'may not read devices'],
  ['6-top/family', "sql.selectFrom(['users', 'unlisted'])", 'Give the table unlisted an owner'],
])('the lint refuses in %s: %s', async (folder, code, fault) => {
  expect(await faultsOf(folder, code)).toEqual([expect.stringContaining(fault)]);
});

test('a folder may import and read what is below it, and write its own tables', async () => {
  const code = `
    import { a } from '../../1-base/log/a.js';
    import { b } from '../alerts/b.js';
    import { c } from './c.js';
    sql.selectFrom('alertSteps').innerJoin('alerts', 'id', 'alertId');
    sql.deleteFrom('alertSteps');`;
  expect(await faultsOf('5-alerting/escalation', code)).toEqual([]);
});

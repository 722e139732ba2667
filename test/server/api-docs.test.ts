import { Validator } from '@seriousme/openapi-schema-validator';
import { afterAll, beforeAll, expect, test } from 'vitest';
import savedSchemas from '../../backend/src/6-top/api-docs/route-schemas.json' with { type: 'json' };
import { deriveRouteSchemas } from '../../scripts/route-schemas.js';
import { ApiDescription } from '../support/api-description.js';
import { startBareBackend } from '../support/bare-backend.js';
import { send } from '../support/http.js';
import { ROUTES } from '../support/routes.js';

let backend, url, description;

beforeAll(async () => {
  backend = await startBareBackend();
  url = backend.url;
  description = await ApiDescription.read(url);
});
afterAll(() => backend.close());

test("the saved schemas are those of the contract's types", () => {
  expect(savedSchemas, 'Run "npm run route-schemas"').toEqual(deriveRouteSchemas());
});

test('the description is valid OpenAPI, and its references resolve', async () => {
  const validator = new Validator();
  expect(await validator.validate(structuredClone(description.document))).toEqual({ valid: true });
  expect(validator.version).toBe('3.1');
  expect(() => validator.resolveRefs()).not.toThrow();
});

test('each route is described, with a summary and the ids of its path, and nothing else is', () => {
  const operations = Object.values(description.document.paths).flatMap(Object.values);
  expect(operations).toHaveLength(Object.keys(ROUTES).length);
  for (const route of Object.keys(ROUTES)) {
    const { summary, parameters } = description.operation(route);
    expect(summary, route).toMatch(/\w \w/);
    const ids = parameters.filter(parameter => parameter.in === 'path').map(({ name }) => name);
    expect(ids, route).toEqual(route.match(/(?<=:)\w+/g) ?? []);
  }
});

test('an answer fails the check for an undeclared field, status or code', async () => {
  const healthy = await send('GET', `${url}/api/health`);
  const refused = await send('GET', `${url}/api/me`);
  const faultsWith = (route, answer, fields) =>
    description.faultsOfAnswer(route, { ...answer, body: { ...answer.body, ...fields } });

  expect(faultsWith('GET health', healthy, {})).toEqual([]);
  expect(faultsWith('GET health', healthy, { secret: 1 }).join()).toContain('secret');
  expect(faultsWith('GET me', refused, {})).toEqual([]);
  expect(faultsWith('GET me', refused, { secret: 1 }).join()).toContain('secret');
  expect(faultsWith('GET me', refused, { code: 'cooldown' }).join()).toContain('code');
  expect(faultsWith('GET health', refused, {}).join()).toContain('401');
});

test("Swagger's page is served with its scripts, and a wrong address under it is not found", async () => {
  const page = await send('GET', `${url}/api-docs`);
  const scripts = [...page.body.matchAll(/<script src=["'](.+?)["']/g)].map(([, path]) => path);
  expect(scripts).not.toEqual([]);
  for (const path of scripts) {
    expect((await send('GET', new URL(path, `${url}/api-docs`))).status, path).toBe(200);
  }
  expect((await send('GET', `${url}/api-docs/nothing`)).status).toBe(404);
});

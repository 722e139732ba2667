import type { Overview } from '../controls/overview.js';
import type { SampleFamily } from '../sample-record.js';
import { all, byId, draw, element } from './dom.js';
import { control, onUse } from './server.js';

function phone({ name, email, role, token }: SampleFamily['people'][number], hasPreview: boolean) {
  const screen = hasPreview
    ? element('iframe', {
        title: `${name}'s phone`,
        src: `/?phone=${name.toLowerCase()}#token=${encodeURIComponent(token)}`,
      })
    : element(
        'p',
        { className: 'card empty' },
        `Sign in to the app as ${email}, or run “npm start” to see this phone here.`,
      );
  return element('figure', {}, element('figcaption', {}, `${name}'s phone · ${role}`), screen);
}

export function showFamily({ family, hasPreview }: Overview): void {
  byId('welcome').hidden = family !== null;
  byId('previews').hidden = family === null;
  const people = family?.people ?? [];
  draw(byId('phones'), [people, hasPreview], () => people.map(each => phone(each, hasPreview)));
}

export function wireFamily(): void {
  for (const button of all('[data-family]')) onUse(button, () => control('POST', 'sample-family'));
}

import type { Overview } from '../controls/overview.js';
import { all, byId, draw } from './dom.js';
import { Handset } from './handset.js';
import { control, onUse } from './server.js';

let handsets: Handset[] = [];

export function showFamily({ family, hasPreview, outbox }: Overview): void {
  byId('welcome').hidden = family !== null;
  byId('previews').hidden = family === null;
  const people = family?.people ?? [];
  draw(byId('phones'), [people, hasPreview], () => {
    handsets = people.map(person => new Handset(person, hasPreview));
    return handsets.map(({ figure }) => figure);
  });
  for (const handset of handsets) handset.show(outbox);
}

export function wireFamily(): void {
  for (const button of all('[data-family]')) onUse(button, () => control('POST', 'sample-family'));
}

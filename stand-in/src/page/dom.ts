export type Tone = 'neutral' | 'good' | 'waiting' | 'bad';

export function byId<Kind extends HTMLElement>(id: string): Kind {
  return document.getElementById(id) as Kind;
}

export function all<Kind extends HTMLElement>(selector: string): Kind[] {
  return [...document.querySelectorAll<Kind>(selector)];
}

/** Strings become text nodes, so nothing that a user typed is ever read as markup. */
export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

const drawnFrom = new WeakMap<HTMLElement, string>();

/** Redraws only when `data` has changed, so that a click, a selection or a frame is not lost. */
export function draw(target: HTMLElement, data: unknown, children: () => (Node | string)[]): void {
  const key = JSON.stringify(data);
  if (drawnFrom.get(target) === key) return;
  drawnFrom.set(target, key);
  target.replaceChildren(...children());
}

/** Leaves a field alone while it is being dragged or its change is on the way. */
export function showValue(field: HTMLInputElement | HTMLSelectElement, value: string): void {
  if (field.value !== value && !field.matches(':active, [aria-busy=true]')) field.value = value;
}

export function chip(text: string, tone: Tone = 'neutral'): HTMLElement {
  return element('span', { className: `chip ${tone}` }, text);
}

export function timeOfDay(at: string): string {
  return new Date(at).toLocaleTimeString([], { timeStyle: 'medium' });
}

export interface Row {
  title: string;
  at?: string;
  badge?: HTMLElement;
  text?: string;
  actions?: HTMLElement[];
}

export function row({ title, at, badge, text, actions }: Row): HTMLElement {
  const head = element('div', { className: 'row-head' }, element('strong', {}, title));
  if (badge) head.append(badge);
  if (at) head.append(element('time', { dateTime: at }, timeOfDay(at)));
  const item = element('li', {}, head);
  if (text) item.append(element('p', {}, text));
  if (actions) item.append(element('div', { className: 'buttons' }, ...actions));
  return item;
}

/** Takes the rows oldest first, and shows the newest at the top. */
export function drawRows(id: string, data: unknown, rows: () => Row[], whenEmpty: string): void {
  draw(byId(id), data, () => {
    const items = rows().map(row).reverse();
    return items.length > 0 ? items : [element('li', { className: 'empty' }, whenEmpty)];
  });
}

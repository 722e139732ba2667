import type { Overview } from '../controls/overview.js';
import type { WatchSettings } from '../pretend-watch/memory.js';
import type { WatchView } from '../pretend-watch/pretend-watch.js';
import { all, byId, chip, draw, drawRows, element, row, showValue } from './dom.js';
import { control, onUse } from './server.js';

const fields = all<HTMLInputElement | HTMLSelectElement>('[data-setting]');
const chooser = byId<HTMLSelectElement>('chosen-watch');
let chosenImei: string | undefined;
let shownImei = '';

function act<Answer = WatchView>(action: string, body?: object): Promise<Answer> {
  return control('POST', `watches/${shownImei}/pretend/${action}`, body);
}

function alarmOutcome(what: string, { unansweredAlarms }: WatchView): string {
  return unansweredAlarms.length > 0
    ? `The watch holds the ${what} until it can reach the server.`
    : `The watch reported the ${what}.`;
}

function connectionChip({ connection, socketOpen }: WatchView): HTMLElement {
  if (connection === 'connected' && socketOpen) return chip('Connected', 'good');
  const names = {
    connected: 'Reconnecting',
    silent: 'Silent',
    disconnected: 'Disconnected',
    off: 'Switched off',
  };
  return chip(names[connection], 'waiting');
}

function chips(watch: WatchView): HTMLElement[] {
  const { on, level, scale } = watch.fall;
  return [
    connectionChip(watch),
    chip(`Battery ${watch.batteryPct}%`),
    on ? chip(`Fall level ${level} of ${scale}`) : chip('Fall detection off', 'waiting'),
    ...(watch.clock === 'right' ? [] : [chip('Wrong clock', 'waiting')]),
    ...(watch.positions === 'regularly' ? [] : [chip('Heartbeats only, until asked', 'waiting')]),
    ...(watch.ringing ? [chip('Ringing', 'waiting')] : []),
    ...(watch.unansweredAlarms.length > 0 ? [chip('Alarm not yet delivered', 'bad')] : []),
  ];
}

export function showWatch({ watches, family }: Overview): void {
  const nameOf = ({ imei }: WatchView) =>
    imei === family?.imei ? `${family.wearerName}'s watch` : `Watch ${imei}`;
  const watch = watches.find(({ imei }) => imei === (chosenImei ?? family?.imei)) ?? watches[0];
  draw(chooser, watches.map(nameOf), () =>
    watches.map(each => element('option', { value: each.imei }, nameOf(each))),
  );
  chooser.disabled = byId('watch').hidden = !watch;
  byId('no-watch').hidden = Boolean(watch);
  if (!watch) return;

  shownImei = watch.imei;
  showValue(chooser, watch.imei);
  draw(byId('watch-name'), nameOf(watch), () => [nameOf(watch)]);
  draw(byId('watch-chips'), watch, () => chips(watch));
  const noticed = new Intl.ListFormat('en-GB').format(watch.notices);
  draw(byId('watch-notices'), noticed, () => [`Notices ${noticed || 'no'} falls.`]);
  const settings = { ...watch, scale: watch.fall.scale };
  for (const field of fields) {
    showValue(field, String(settings[field.dataset.setting as keyof WatchSettings | 'scale']));
  }
  drawRows(
    'phone-book',
    watch.phoneBook,
    () =>
      Object.entries(watch.phoneBook)
        .map(([slot, { name, phone }]) => ({ title: `${slot}. ${name}`, text: phone }))
        .reverse(),
    'Empty. Add an entry in the app, under Settings.',
  );
  drawRows(
    'commands',
    watch.commands,
    () => watch.commands.map(({ text, at }) => ({ title: text, at })),
    'It has heard no commands since the stand-in started.',
  );
}

export function wireWatch(): void {
  onUse(byId('sos'), async () => alarmOutcome('SOS', await act('sos')));
  onUse(byId('walk'), () => act('walk').then(() => 'The wearer walked 40 m.'));
  onUse(byId('reset'), () =>
    act('reset').then(() => 'The watch restarted on its factory level, with an empty phone book.'),
  );
  for (const button of all('[data-fall]')) {
    const force = button.dataset.fall;
    onUse(button, async () => {
      const watch = await act<WatchView & { noticed: boolean }>('fall', { force });
      return watch.noticed
        ? alarmOutcome(`${force} fall`, watch)
        : `The watch did not notice the ${force} fall on its present setting.`;
    });
  }
  for (const field of fields) {
    onUse(field, () => {
      const isLiteral = /^(\d+|true|false)$/.test(field.value);
      const value: unknown = isLiteral ? JSON.parse(field.value) : field.value;
      return control('PUT', `watches/${shownImei}/pretend`, {
        [`${field.dataset.setting}`]: value,
      });
    });
  }
  onUse(chooser, () => Promise.resolve(void (chosenImei = chooser.value)));
  onUse(byId('new-watch'), async () => {
    const { imei, pairingCode } = await control<{ imei: string; pairingCode: string }>(
      'POST',
      'watches',
    );
    await control('PUT', `watches/${imei}/pretend`);
    chosenImei = imei;
    byId('labels').prepend(row({ title: `IMEI ${imei}`, text: `Pairing code ${pairingCode}` }));
  });
}

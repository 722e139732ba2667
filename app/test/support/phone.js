import { until } from '../../../test/support/until.js';
import { AddressBook } from './address-book';
import { Camera } from './camera';
import { launch } from './launch';
import { nativeModules } from './native-modules';
import { NotificationCentre } from './notification-centre';

/** A string may be anywhere in the line. */
const fits = (line, wanted) =>
  wanted instanceof RegExp ? wanted.test(line) : line.includes(wanted);

/** The lines of text in a drawn tree, without icons and the screens behind the one in front. */
function linesOf(node) {
  if (typeof node === 'string') return [node];
  if (!node || node.props['aria-hidden']) return [];
  const lines = (node.children ?? []).flatMap(linesOf);
  return node.type === 'Text' ? [lines.join('').replaceAll('\u00A0', ' ')] : lines;
}

/** A phone with the app installed, as the person who holds it uses it. */
export class Phone {
  keychain = new Map();
  files = new Map();
  appState = 'active';
  appStateListeners = new Set();
  /** Oldest first: links given to other apps, shared texts, haptics, and what a screen reader says. */
  opened = [];
  shared = [];
  felt = [];
  announced = [];
  /** Each user that Sentry was told of. */
  crashReportUsers = [];

  /** `build` is what app.config.ts puts in `extra`. `camera` and `contacts` can be 'denied'. */
  constructor(signal, { build, notifications, camera, contacts } = {}) {
    this.signal = signal;
    this.build = { serverAddress: signal.address, hasAndroidMapsKey: true, ...build };
    this.notifications = new NotificationCentre(notifications);
    this.camera = new Camera(this.files, camera);
    this.addressBook = new AddressBook(contacts);
  }

  /** Starts the app, or brings it to the front if it is running. */
  open() {
    if (this.app) this.appStateListeners.forEach(listener => listener('active'));
    else this.app = launch(nativeModules(this));
  }

  /** Leaves the app running behind another, until `open`. */
  putAway() {
    this.appStateListeners.forEach(listener => listener('background'));
  }

  kill() {
    this.app?.screen.unmount();
    this.app = null;
  }

  goOffline() {
    this.signal.set(false);
  }

  goOnline() {
    this.signal.set(true);
  }

  /** All that the app keeps in files. */
  get saved() {
    return [...this.files.values()].join();
  }

  get lines() {
    return [this.app.screen.toJSON()].flat().flatMap(linesOf);
  }

  get text() {
    return this.lines.join('\n');
  }

  /** What can be reached: the sheet in front if there is one, or else the screen. */
  get front() {
    const { screen, within } = this.app;
    const sheet = screen.UNSAFE_queryAllByType('Modal').at(-1);
    return sheet ? within(sheet) : screen;
  }

  waitFor(look, what) {
    return until(look, () => `${what}. The screen shows:\n${this.text}`);
  }

  /** Waits until all of these strings or patterns show at once. */
  async sees(...texts) {
    await this.waitFor(
      () => {
        const { lines } = this;
        return texts.every(wanted => lines.some(line => fits(line, wanted)));
      },
      texts.map(text => `"${text}"`).join(' and '),
    );
  }

  async stopsSeeing(text) {
    await this.waitFor(() => !this.lines.some(line => fits(line, text)), `"${text}" to go`);
  }

  async hears(text) {
    await until(
      () => this.announced.some(said => fits(said, text)),
      () => `a screen reader to say "${text}" among ${JSON.stringify(this.announced)}`,
    );
  }

  /** The button or option with this label, or with this text in it, or null. */
  control(name) {
    return this.front.queryByRole(/^(button|radio)$/, { name });
  }

  /** Waits until the control is there and enabled, and returns a function that taps it. */
  async reachFor(name) {
    const control = await this.waitFor(
      () => this.front.queryByRole(/^(button|radio)$/, { name, disabled: false }),
      `"${name}" to be ready for a tap`,
    );
    return () => this.app.fireEvent.press(control);
  }

  /** Taps each in turn. */
  async tap(...names) {
    for (const name of names) (await this.reachFor(name))();
  }

  /** Taps a control as it is now, even a disabled one. */
  tapAnyway(name) {
    this.app.fireEvent.press(this.control(name));
  }

  field(label) {
    return this.waitFor(
      () => this.front.queryAllByLabelText(label).find(({ type }) => type === 'TextInput'),
      `the field "${label}"`,
    );
  }

  /** Waits until a field's own line, which a screen reader reads with it, has this message. */
  async seesBeside(label, message) {
    await this.waitFor(
      async () =>
        fits((await this.field(label)).props.accessibilityHint ?? '', message) &&
        this.lines.some(line => fits(line, message)),
      `"${message}" beside "${label}"`,
    );
  }

  /** Presses the keyboard's return key in a field. */
  async enter(label) {
    this.app.fireEvent(await this.field(label), 'submitEditing');
  }

  /** Replaces the text of each field, given by its label. */
  async fill(fields) {
    for (const [label, text] of Object.entries(fields)) {
      this.app.fireEvent.changeText(await this.field(label), text);
    }
  }

  /** Waits for a notification in the shade whose title or body has this text. */
  notification(text) {
    const { notifications } = this;
    return until(
      () => notifications.shade.findLast(({ title, body }) => fits(`${title}\n${body}`, text)),
      () => `"${text}" among ${JSON.stringify(notifications.shade.map(({ title }) => title))}`,
    );
  }

  async tapNotification(text) {
    this.notifications.tap(await this.notification(text));
    this.open();
  }
}

import { randomUUID } from 'node:crypto';
import { ContactPhones } from './contact-phones.js';
import { Caller } from './http.js';
import { Phone } from './phone.js';
import { until } from './until.js';
import { PretendWatch, RawWatch } from './watches.js';

const CONTACT_NAMES = ['Ruth', 'David', 'Priya', 'Tom', 'Ines'];
const NOTHING_SENT = { emails: [], pushes: [], texts: [], calls: [] };

/**
 * A running stand-in, as people and watches meet it: over HTTP and TCP alone. This file and those
 * that it imports know neither the test runner nor the backend, so the app's tests use them too.
 */
export class World {
  /** The stand-in's routes: `world.controls.get('outbox')`. */
  controls = new Caller(() => `${this.url}/stand-in`);
  /** The API, for someone who is not signed in. */
  stranger = new Caller(() => `${this.url}/api`);
  contactPhones = new ContactPhones(this);
  sentBeforeKill = NOTHING_SENT;
  closers = [];
  numbersGiven = 0;

  /** `launch(ports)` starts a server and returns `{url, watchPort, stop, kill?, backend?}`. */
  static async start(launch) {
    const world = new World();
    world.launch = launch;
    await world.restart();
    return world;
  }

  /** Ends the server with SIGKILL. The outbox keeps what was sent until then. */
  async kill() {
    this.sentBeforeKill = await this.outbox();
    await this.server.kill();
    this.server = null;
  }

  /** Starts the server on the same database, killing it first if it is running. */
  async restart({ samePorts = false } = {}) {
    if (this.server) await this.kill();
    const ports = samePorts ? { port: new URL(this.url).port, watchPort: this.watchPort } : {};
    this.server = await this.launch(ports);
    const { url, watchPort, backend } = this.server;
    Object.assign(this, { url, watchPort, backend });
  }

  onClose(closer) {
    this.closers.push(closer);
  }

  /** Stops everything, and fails if a text or a call went out that nobody expected. */
  async close() {
    try {
      await this.expectQuiet();
    } finally {
      for (const closer of this.closers.splice(0).reverse()) await closer();
      await this.server?.stop();
      this.server = null;
    }
  }

  /** The stand-in's time, in epoch milliseconds. */
  async now() {
    return Date.parse((await this.controls.get('clock')).now);
  }

  /** Takes seconds, or `{days, hours, minutes, seconds}`. Real time goes on passing as well. */
  async skip(span) {
    const parts = typeof span === 'number' ? { seconds: span } : span;
    const { days = 0, hours = 0, minutes = 0, seconds = 0 } = parts;
    const advanceSeconds = ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
    await this.controls.post('clock', { advanceSeconds });
  }

  /** Resolves when all that is due has been done, or is waiting on a channel. */
  async settle() {
    if (this.server) await this.skip(0);
  }

  fault(target, mode, delayMs) {
    return this.controls.post('faults', { target, mode, delayMs });
  }

  async outbox() {
    const sent = this.server ? await this.controls.get('outbox') : NOTHING_SENT;
    return Object.fromEntries(
      Object.entries(sent).map(([kind, list]) => [kind, [...this.sentBeforeKill[kind], ...list]]),
    );
  }

  expectText(contact, ...parts) {
    return this.contactPhones.expectText(contact, ...parts);
  }

  /** Expects one text for each contact, and returns them in that order. */
  expectTexts(contacts, ...parts) {
    return Promise.all(contacts.map(contact => this.expectText(contact, ...parts)));
  }

  expectCall(contact) {
    return this.contactPhones.expectCall(contact);
  }

  /** Fails if a text or a call has gone out that was not expected. */
  async expectQuiet() {
    await this.settle();
    await this.contactPhones.expectNoOthers();
  }

  /** For a test that cannot know which texts and calls go out, and checks the outbox itself. */
  allowTextsAndCalls() {
    this.contactPhones.allowed = true;
  }

  /** Waits for the sign-in code that `ask` causes to be mailed to this address. */
  async emailedCode(email, ask) {
    const isCode = ({ to, text }) => to === email && /\b\d{6}\b/.test(text);
    const mails = async () => (await this.outbox()).emails.filter(isCode);
    const before = (await mails()).length;
    await ask();
    const mail = await until(async () => (await mails())[before], `an email to ${email}`);
    return mail.text.match(/\b\d{6}\b/)[0];
  }

  /** Waits for the code that `ask` causes to be texted to this number. The text counts as expected. */
  async textedCode(number, ask) {
    const before = (await this.outbox()).texts.length;
    await ask();
    const isCode = ({ text, index }) => index >= before && /^\d{6} /.test(text);
    return (await this.contactPhones.take('texts', number, isCode)).text.slice(0, 6);
  }

  /** Saves a person's own number as their `phone`, so that `expectText(person)` finds it. */
  async saveNumber(person, number = this.fictionalNumber()) {
    person.phone = (await person.patch('me', { phone: number })).phone;
  }

  /** Saves it and gives the texted code. They must be in a family. */
  async verifyNumber(person, number) {
    await this.saveNumber(person, number);
    const code = await this.textedCode(person.phone, () => person.post('me/phone/codes'));
    await person.post('me/phone/verification', { code });
  }

  /** Signs in on a new phone. The same name again is the same person's second phone. */
  async signIn(name, { email = `${name.toLowerCase()}@example.com`, platform = 'ios' } = {}) {
    const code = await this.emailedCode(email, () =>
      this.stranger.post('sign-in/codes', { email }),
    );
    const session = await this.stranger.post('sign-in/sessions', { email, code });
    const pushToken = platform ? `test-${randomUUID()}` : null;
    const phone = new Phone(this, { name, email, pushToken, ...session });
    await phone.patch('me', { displayName: name });
    if (platform) await phone.put('devices/current', { pushToken, platform });
    return phone;
  }

  /** A new number from the range that Ofcom keeps for fiction. */
  fictionalNumber() {
    return `+447700900${100 + this.numbersGiven++}`;
  }

  /** Returns `{imei, pairingCode}`. */
  registerWatch(imei) {
    return this.controls.post('watches', { imei });
  }

  setPlan(imei, planStatus) {
    return this.controls.put(`watches/${imei}/plan`, { planStatus });
  }

  async pretendWatch(imei, settings = {}) {
    const watch = new PretendWatch(this, imei);
    await watch.set(settings);
    return watch;
  }

  rawWatch(imei) {
    return RawWatch.connect(this, imei);
  }

  /** Brings a phone's owner into the family through an invite. */
  async join(watchId, owner, newcomer) {
    const { code } = await owner.post(`watches/${watchId}/invites`);
    await newcomer.post('invites/redeem', { code });
  }

  /**
   * A paired watch with its people and contacts. The first person is the owner, and each is also
   * returned under their name in lower case. `contacts` is a count or a list of names. `watch` is
   * the pretend watch's settings, 'raw' for a bare connection, or 'none'. `numbers` gives each
   * person a number of their own that is 'saved' or 'verified'.
   */
  async family({
    wearerName = 'Margaret',
    timeZone = 'Europe/London',
    people: names = ['Anna', 'Ben'],
    contacts: wanted = 2,
    watch: kind = {},
    numbers = 'none',
  } = {}) {
    /** @type {Phone[]} */
    const people = [];
    for (const [index, name] of names.entries()) {
      people.push(await this.signIn(name, { platform: index % 2 ? 'android' : 'ios' }));
    }
    const [owner, ...members] = people;
    const { imei, pairingCode } = await this.registerWatch();
    const phoneNumber = this.fictionalNumber();
    const pairing = { imei, pairingCode, wearerName, phoneNumber, timeZone };
    const { id: watchId } = await owner.post('watches', pairing);

    for (const member of members) await this.join(watchId, owner, member);
    for (const name of Array.isArray(wanted) ? wanted : CONTACT_NAMES.slice(0, wanted)) {
      await owner.post(`watches/${watchId}/contacts`, { name, phone: this.fictionalNumber() });
    }

    for (const person of people) {
      if (numbers === 'saved') await this.saveNumber(person);
      if (numbers === 'verified') await this.verifyNumber(person);
    }

    /** @type {PretendWatch & RawWatch} */
    let watch = null;
    if (kind === 'raw') watch = await this.rawWatch(imei);
    else if (kind !== 'none') watch = await this.pretendWatch(imei, kind);
    await this.settle();

    /** @type {Record<'anna' | 'ben' | 'cara', Phone>} */
    const byName = Object.fromEntries(people.map(phone => [phone.name.toLowerCase(), phone]));
    return {
      ...byName,
      ...pairing,
      watchId,
      watch,
      owner,
      people,
      contacts: await owner.get(`watches/${watchId}/contacts`),
      /** The newest alert, of this type if given, in detail as the owner sees it, or undefined. */
      latestAlert: async type => {
        const alerts = await owner.get(`watches/${watchId}/alerts`);
        const newest = alerts.find(alert => !type || alert.type === type);
        return newest && owner.get(`alerts/${newest.id}`);
      },
    };
  }
}

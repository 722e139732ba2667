import { isEmergency, SECOND } from '@family-sos/contract';
import { isNews } from '../test/support/contact-phones.js';
import { MemberPhones } from './member-phones.js';
import { Violation } from './scene.js';

const RESPONSE_WINDOW_MS = 120 * SECOND;
const HANG_UP_LIMIT_MS = SECOND;
/** A call that nobody hangs up rings on well past the limit. */
export const LONG_RING_MS = 4 * SECOND;
const PUSH_PATIENCE_MS = 60 * SECOND;
/** A call that a kill cut short is placed again, and may be cut short again. */
const ESCALATION_PATIENCE_MS = 180 * SECOND;

/** An alarm that reaches a phone after the claim names the claimer. */
const isAlarmPush = push =>
  push.priority === 'high' && /(Tap to respond|is on it)\.$/.test(push.body);
const repeatsIn = list => list.length - new Set(list).size;

/** One alert as its family and contacts live it, with the checks on what they saw. */
export class Emergency {
  /** When each answered alarm was first sent, in the product's time. */
  alarms = [];
  texts = [];
  calls = [];
  /** What a contact does about a call. */
  onCall = call => this.ringOut(call, LONG_RING_MS);

  constructor({ scene, watch, watchId, phones, contacts }, dice) {
    Object.assign(this, { scene, watch, watchId, phones, contacts, dice, owner: phones[0] });
    this.members = new MemberPhones(this);
    this.escalatesAt = scene.fleet.now() + RESPONSE_WINDOW_MS;
  }

  violation(check, detail) {
    return new Violation(check, `${detail} (watch ${this.watch.imei}, alert ${this.alertId})`);
  }

  hearText(text) {
    if (!this.contacts.includes(text.to)) return this.members.hearText(text);
    if (isNews(text)) return undefined;
    // One that comes too soon for this alert is a straggler from the last.
    if (this.scene.fleet.now() >= this.escalatesAt) this.texts.push(text);
    return undefined;
  }

  get allCalls() {
    return [...this.calls, ...this.members.calls];
  }

  /** The limit allows for a hang-up that is still on its way. */
  checkOneCallAtATime({ to }) {
    const other = this.allCalls.find(call => call.to === to && call.state === 'ringing');
    if (!other) return;
    setTimeout(() => {
      if (other.state === 'ringing') this.scene.fail(this.violation('two calls at once', to));
    }, HANG_UP_LIMIT_MS);
  }

  hearCall(call) {
    this.checkOneCallAtATime(call);
    if (!this.contacts.includes(call.to)) return this.members.hearCall(call);
    if (this.scene.fleet.now() < this.escalatesAt) {
      const detail = `${call.to} was called, and no alert had gone 120 s unclaimed`;
      return this.scene.fail(this.violation('call after a claim', detail));
    }
    this.calls.push(call);
    return this.onCall(call);
  }

  ringOut(call, afterMs, outcome = 'no_answer') {
    setTimeout(() => call.end(outcome), afterMs);
  }

  async raise(type) {
    const sentAt = this.scene.fleet.now();
    await this.watch.raise(type);
    this.alarms.push(sentAt);
    const alerts = await this.owner.request('GET', `watches/${this.watchId}/alerts`);
    const alert = alerts.find(({ type, state }) => isEmergency(type) && state !== 'resolved');
    if (!alert || Date.parse(alert.lastAlarmAt) < sentAt) {
      throw this.violation('answered alarm lost', `no alert holds the ${type}`);
    }
    this.alertId ??= alert.id;
  }

  /** Waits for something that an unclaimed alert must lead to. */
  escalatesTo(what, look) {
    const missed = () => this.violation('not escalated', `gave up waiting for ${what}`);
    return this.scene.within(ESCALATION_PATIENCE_MS, look, missed);
  }

  everyContactIsTexted() {
    return this.escalatesTo('a text to every contact', () =>
      this.contacts.every(phone => this.texts.some(({ to }) => to === phone)),
    );
  }

  /** A call that the server dropped does not count. */
  everyContactIsCalled() {
    const rangOut = phone =>
      this.calls.some(call => call.to === phone && call.state === 'no_answer');
    return this.escalatesTo('a whole call to every contact', () => this.contacts.every(rangOut));
  }

  /** Several members tap at once, each on any server. Some may have just pressed 1. */
  async claim() {
    const rivals = this.phones.slice(this.dice.between(0, 1));
    const wasRinging = () => this.calls.some(call => call.state === 'ringing');
    if (wasRinging()) this.scene.count('claims during a call');
    const answers = await Promise.all(
      rivals.map(async phone => {
        const answer = await phone.request('POST', `alerts/${this.alertId}/claim`, 'claim');
        this.claimAnsweredAt ??= performance.now();
        return answer;
      }),
    );
    this.scene.count('claims', answers.length);
    const named = new Set(answers.map(answer => answer.claimedBy));
    this.claimer = [...rivals, ...this.members.pressers].find(phone => named.has(phone.id));
    if (named.size > 1 || !this.claimer) {
      const names = answers.map(answer => answer.claimerName);
      throw this.violation('second claimer', `the answers name ${names.join(', ')}`);
    }
    await this.members.claimerHasThePosition();
  }

  async callsHaveStopped() {
    await this.scene.pause(HANG_UP_LIMIT_MS * 1.5);
    await this.scene.within(Infinity, () => this.allCalls.every(call => call.state !== 'ringing'));
    this.checkHangUps();
  }

  checkHangUps() {
    for (const { to, endedAt = performance.now() } of this.allCalls) {
      const lateMs = Math.round(endedAt - this.claimAnsweredAt);
      this.scene.slowestHangUpMs = Math.max(this.scene.slowestHangUpMs, lateMs);
      if (lateMs > HANG_UP_LIMIT_MS) {
        throw this.violation('call after a claim', `${to} rang ${lateMs} ms after the answer`);
      }
    }
  }

  /** Only a push for the last alarm will do: neither an earlier one, nor a reminder. */
  async everyPhoneIsReached() {
    const isNew = push => isAlarmPush(push) && Date.parse(push.createdAt) >= this.alarms.at(-1);
    for (const phone of this.phones) {
      for (const inbox of phone.inboxes) {
        await this.scene.within(
          PUSH_PATIENCE_MS,
          () => inbox.about(this.alertId).some(isNew),
          () => this.violation('device missed', `no push to ${phone.name} by ${inbox.route}`),
        );
      }
    }
  }

  async resolve() {
    await this.callsHaveStopped();
    const { timeline } = await this.owner.request('POST', `alerts/${this.alertId}/resolve`);
    const { scene, texts, calls } = this;
    const stored = timeline.filter(line => line.kind === 'alarm').length;
    scene.count('duplicate alarms', stored - this.alarms.length);
    scene.count('texts', texts.length);
    scene.count('duplicate texts', repeatsIn(texts.map(({ to }) => to)));
    scene.count('calls', calls.length);
    scene.count('calls to members', this.members.calls.length);
    scene.count('duplicate calls', repeatsIn(calls.map(({ to }) => to)));
  }

  /** For the end of the run, after every crash. */
  async isStillAsItWas() {
    this.checkHangUps();
    this.members.checkReplies();
    const alert = await this.owner.request('GET', `alerts/${this.alertId}`);
    const pushes = this.phones.flatMap(phone => phone.relayed.about(this.alertId));
    const told = [...alert.timeline.map(line => line.text), ...pushes.map(push => push.title)];
    const named = new Set(told.flatMap(text => /^(\w+) is on it$/.exec(text)?.[1] ?? []));
    if (alert.claimedBy !== this.claimer.id || [...named].join() !== this.claimer.name) {
      throw this.violation('second claimer', `${this.claimer.name} won, not ${[...named]}`);
    }
    if (alert.state !== 'resolved') throw this.violation('resolve lost', `it is ${alert.state}`);
  }
}

const LOCATION = /\d\.\d{5}/;
const REPLY_PATIENCE_MS = 3000;

/** The texts and calls that one emergency brings its members, with the checks on them. */
export class MemberPhones {
  texts = [];
  calls = [];
  pressed = [];
  /** How long a call rings, unless the server hangs up. Null is for ever. */
  ringMs = 4000;

  constructor(emergency) {
    this.emergency = emergency;
  }

  get ringing() {
    return this.calls.filter(call => call.state === 'ringing');
  }

  get pressers() {
    return this.pressed.map(call => this.phoneOf(call));
  }

  phoneOf({ to }) {
    return this.emergency.phones.find(phone => phone.number === to);
  }

  hearText(text) {
    this.texts.push(text);
  }

  hearCall(call) {
    this.calls.push(call);
    if (this.ringMs !== null) this.emergency.ringOut(call, this.ringMs);
  }

  pressOne(calls) {
    const { scene } = this.emergency;
    for (const call of calls) {
      call.end('answered');
      this.pressed.push(call);
      scene.count('presses of 1 by members');
      scene.emit('key sent', call.serverName);
    }
  }

  /** A server that is killed says nothing, so the wait ends by itself. */
  async hearReplies() {
    const giveUpAt = performance.now() + REPLY_PATIENCE_MS;
    await this.emergency.scene.within(
      Infinity,
      () => this.pressed.every(call => call.closingWords) || performance.now() > giveUpAt,
    );
  }

  /** Whoever was told that their 1 won is texted the position. */
  async claimerHasThePosition() {
    await this.hearReplies();
    const winner = this.pressed.find(call => /You are on it/.test(call.closingWords));
    if (!winner) return;
    this.emergency.scene.count('claims by the key 1');
    await this.emergency.escalatesTo('the position for the claimer', () =>
      this.texts.some(({ to, text }) => to === winner.to && LOCATION.test(text)),
    );
  }

  /** Each reply to a 1 names the claimer, and no call holds a location. */
  checkReplies() {
    const { emergency } = this;
    for (const call of this.pressed) {
      const caller = this.phoneOf(call).name;
      const [, named] = /(\w+) (?:are|is already) on it/.exec(call.closingWords) ?? [];
      if (named && (named === 'You' ? caller : named) !== emergency.claimer.name) {
        throw emergency.violation('second claimer', `${caller} heard "${call.closingWords}"`);
      }
    }
    const told = [
      ...this.calls.filter(({ speech }) => LOCATION.test(speech)),
      ...this.texts.filter(
        ({ to, text }) => LOCATION.test(text) && to !== emergency.claimer.number,
      ),
    ];
    if (told.length > 0) throw emergency.violation('location leaked', `to ${told[0].to}`);
  }
}

/** A watch as the protocol describes it. It shares no code and no table with the server. */

const LEVEL_OF_STEP = {
  6: { 6: 'low', 4: 'medium', 2: 'high' },
  8: { 7: 'low', 5: 'medium', 3: 'high' },
};
const FACTORY_STEP = { 6: 5, 8: 6 };
const FALL = 'AL,140326,092653,V,0.0,N,0.0,E,0,0,0,7,80,44,0,0,00200000,0,0';

/** One connection: each direction keeps its order, and what is on its way dies with it. */
class Wire {
  toWatch = [];
  toServer = [];
  lastAck = null;
  /** The watch's last acknowledgement was of the last command that it took. */
  isAnswered = false;
}

export class ModelWatch {
  wire = null;
  /** The last frame that tells of a reset, until the server has read it. */
  announcement = null;

  /** Its switch has changed in a way that nothing it says can show. */
  switchIsUnseen = false;

  constructor(scale, on) {
    Object.assign(this, { scale, on, step: FACTORY_STEP[scale] });
  }

  /** Whether the command belongs to a level other than this one, on either scale. */
  static servesAnotherLevel(command, level) {
    const [word, value] = command.split(',');
    if (word !== 'LSSET') return (value === '1') === (level === 'off');
    const [step, scale] = value.split('+');
    return (LEVEL_OF_STEP[scale][step] ?? 'off') !== level;
  }

  get holds() {
    return this.on ? (LEVEL_OF_STEP[this.scale][this.step] ?? 'another level') : 'off';
  }

  say(content) {
    const frame = { content };
    this.wire?.toServer.push(frame);
    return frame;
  }

  describe() {
    return this.say(`CONFIG,TY:model,LS:${this.step}+${this.scale},`);
  }

  connect(greeting) {
    this.wire = new Wire();
    if (greeting !== 'config first') this.say('LK');
    if (this.announcement) this.reset(this.on);
    else if (greeting !== 'no config' || this.scale !== 6) this.describe();
    return this.wire;
  }

  /** CONFIG does not show the switch, so a reset that leaves it on is followed by a fall. */
  reset(on) {
    Object.assign(this, { on, step: FACTORY_STEP[this.scale] });
    if (this.wire) this.wire.lastAck = null;
    this.announcement = this.describe();
    if (on) this.announcement = this.say(FALL);
  }

  /** While it is away, so that only the next connection can put it right. */
  flipSwitch() {
    Object.assign(this, { on: !this.on, switchIsUnseen: true, wire: null });
  }

  fall() {
    if (this.on) this.say(FALL);
  }

  /** Takes the next command: applies it, loses it, or refuses it and says what it holds. */
  receive({ fate, shape, acks }) {
    // Like most watches, it does not know this word.
    if (this.wire?.toWatch[0] === 'FON,1') this.wire.toWatch.shift();
    const command = this.wire?.toWatch.shift();
    if (!command) return;
    this.wire.isAnswered = fate !== 'lost';
    if (fate === 'lost') return;
    const [word, value] = command.split(',');
    if (fate === 'applied' && word === 'FALLDOWN') {
      Object.assign(this, { on: value === '1', switchIsUnseen: false });
    }
    if (fate === 'applied' && word === 'LSSET') this.step = parseInt(value, 10);

    const withValue = `${word},${word === 'LSSET' ? this.step : Number(this.on)}`;
    this.wire.lastAck = fate === 'refused' ? withValue : { word, withValue, command }[shape];
    for (let n = 0; n < acks; n++) this.repeatAck();
  }

  repeatAck() {
    if (this.wire?.lastAck) this.say(this.wire.lastAck);
  }
}

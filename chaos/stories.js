// Each story takes an emergency from its first alarm to the moment when someone claims it.
import { LONG_RING_MS } from './emergency.js';

const anyAlarm = emergency => emergency.raise(emergency.dice.pick(['sos', 'sos', 'fall']));
const soon = emergency => emergency.dice.between(20, 400);

async function claimedAtOnce(emergency) {
  await anyAlarm(emergency);
}

async function fallThenSos(emergency) {
  await emergency.raise('fall');
  await emergency.everyPhoneIsReached();
  await emergency.raise('sos');
}

async function pressedTwice(emergency) {
  await emergency.raise('sos');
  await emergency.raise('sos');
}

async function claimedAtTheDeadline(emergency) {
  await anyAlarm(emergency);
  const { scene, dice, escalatesAt } = emergency;
  const leftMs = (escalatesAt - scene.fleet.now()) / scene.fleet.pace.speed;
  await scene.pause(Math.max(0, leftMs + dice.between(0, 1200)));
}

/** Waits for the first or a later call, which rings on. Those before it are soon over. */
async function ringingCall(emergency) {
  const skipped = emergency.dice.between(0, 1);
  emergency.onCall = call =>
    emergency.ringOut(call, emergency.calls.length > skipped ? LONG_RING_MS : soon(emergency));
  await anyAlarm(emergency);
  return emergency.escalatesTo('a call', () => emergency.calls[skipped]);
}

async function claimedDuringACall(emergency) {
  await ringingCall(emergency);
  await emergency.scene.pause(soon(emergency));
}

/** The claim races the start of the next call. */
async function claimedBetweenCalls(emergency) {
  (await ringingCall(emergency)).end('no_answer');
  await emergency.scene.pause(emergency.dice.between(0, 20));
}

async function nobodyAnswers(emergency) {
  emergency.onCall = call => emergency.ringOut(call, soon(emergency));
  await anyAlarm(emergency);
  await emergency.everyContactIsTexted();
  await emergency.everyContactIsCalled();
  emergency.scene.count('escalations to every contact');
}

async function aContactAnswers(emergency) {
  const helper = emergency.dice.pick(emergency.contacts);
  emergency.onCall = call =>
    emergency.ringOut(call, soon(emergency), call.to === helper ? 'answered' : 'no_answer');
  await anyAlarm(emergency);
  await emergency.everyContactIsTexted();
  await emergency.escalatesTo(`a whole call to ${helper}`, () =>
    emergency.calls.some(call => call.state === 'answered'),
  );
  emergency.scene.count('escalations that a contact answered');
}

/** Waits until every member's phone rings, whether or not their app confirmed the push. */
async function everyMemberRings(emergency) {
  const { members, phones } = emergency;
  members.ringMs = null;
  await anyAlarm(emergency);
  await emergency.escalatesTo(
    'a call to every member',
    () => members.ringing.length >= phones.length,
  );
  return members.ringing;
}

/** The taps that follow come too late, unless the server died with the key. */
async function claimedByKey(emergency) {
  const { members, dice } = emergency;
  members.pressOne([dice.pick(await everyMemberRings(emergency))]);
  await members.hearReplies();
}

/** Two members press 1, and the taps race them. */
async function keysRaceTaps(emergency) {
  emergency.members.pressOne((await everyMemberRings(emergency)).slice(0, 2));
  await emergency.scene.pause(emergency.dice.between(0, 10));
}

/** Families take these in turn, each from its own starting place, so a short run has them all. */
export const STORIES = [
  claimedAtOnce,
  nobodyAnswers,
  claimedDuringACall,
  claimedByKey,
  fallThenSos,
  claimedBetweenCalls,
  nobodyAnswers,
  pressedTwice,
  claimedDuringACall,
  keysRaceTaps,
  claimedAtTheDeadline,
  aContactAnswers,
];

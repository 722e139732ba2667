// One process of a fleet: the real backend, with channels that lead to the process that started it.
import { closingWordsOf, createLog, SystemClock } from '@family-sos/backend';
import { startBareBackend } from '../bare-backend.js';
import { send } from '../http.js';
import { fastTime } from './fast-time.js';

const { databaseUrl, outsidersUrl, pace, name } = JSON.parse(process.env.FLEET_SERVER);

/** Deadlines come sooner, while the time allowed to an outsider keeps its real length. */
class FastClock extends SystemClock {
  now() {
    return fastTime(pace);
  }
}

const channel = kind => async (message, signal) => {
  const body = { ...message, serverName: name };
  return (await send('POST', `${outsidersUrl}/${kind}`, { body, signal })).body;
};

async function placeCall(call, signal) {
  const [outcome, number] = (await channel('calls')(call, signal)).split(' ');
  if (outcome !== 'answered') return outcome;
  await channel('closing-words')({ number, words: await closingWordsOf(call) });
  return outcome;
}

process.on('disconnect', () => process.exit());

const backend = await startBareBackend({
  databaseUrl,
  clock: new FastClock(),
  channels: {
    mail: { send: channel('emails') },
    push: { send: channel('pushes') },
    sms: { send: channel('texts') },
    voice: { call: placeCall },
  },
  log: createLog('warn'),
});
process.on('message', async () => process.send(await backend.registry.register()));
process.send({ url: backend.url, watchPort: backend.watchPort });

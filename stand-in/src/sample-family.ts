import { Refusal } from '@family-sos/backend';
import type {
  EmergencyContact,
  Invite,
  PairingRequest,
  SignedIn,
  User,
  Watch,
} from '@family-sos/contract';
import { apiCaller, type ApiCaller } from './api-caller.js';
import type { SampleFamily, SamplePerson } from './sample-record.js';
import type { StandInParts } from './parts.js';

// Ofcom keeps 07700 900000 to 900999 for fiction.
const WEARER = { wearerName: 'Margaret', phoneNumber: '+447700900100' };
const CONTACTS = [
  { name: 'Ruth (neighbour)', phone: '+447700900201' },
  { name: 'David (brother)', phone: '+447700900202' },
];

const NUMBERS = { Anna: '+447700900301', Ben: '+447700900302' };

type SignedInPerson = Omit<SamplePerson, 'phone'>;

async function isSignedIn(api: ApiCaller): Promise<boolean> {
  try {
    await api('GET', 'me');
    return true;
  } catch (error) {
    if (error instanceof Refusal && error.code === 'signed_out') return false;
    throw error;
  }
}

function callerFor(standIn: StandInParts, token: string): ApiCaller {
  return apiCaller(standIn.url, `Bearer ${token}`);
}

async function signIn(
  standIn: StandInParts,
  name: string,
  role: SamplePerson['role'],
  before?: SampleFamily,
): Promise<SignedInPerson> {
  const known = before?.people.find(person => person.name === name);
  if (known && (await isSignedIn(callerFor(standIn, known.token)))) return known;

  const email = `${name.toLowerCase()}@example.com`;
  const api = apiCaller(standIn.url);
  await api('POST', 'sign-in/codes', { email });
  await standIn.timekeeper.settle();
  const mail = standIn.outbox.sent.emails.findLast(({ to }) => to === email);
  const code = mail?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Refusal('unavailable', 'No sign-in code came. Switch the mail fault off.');
  const { token } = await api<SignedIn>('POST', 'sign-in/sessions', { email, code });
  await callerFor(standIn, token)('PATCH', 'me', { displayName: name });
  return { name, email, role, token };
}

async function pair(standIn: StandInParts, owner: ApiCaller): Promise<Watch> {
  const { imei, pairingCode } = await standIn.backend.registry.register();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const request: PairingRequest = { imei, pairingCode, ...WEARER, timeZone };
  const watch = await owner<Watch>('POST', 'watches', request);
  for (const contact of CONTACTS) await owner('POST', `watches/${watch.id}/contacts`, contact);
  return watch;
}

/** Keeps a number that they have saved themselves. They must be in a family already. */
async function verifyNumber(
  standIn: StandInParts,
  person: SignedInPerson,
  usual: string,
): Promise<SamplePerson> {
  const api = callerFor(standIn, person.token);
  const me = await api<User>('GET', 'me');
  const phone = me.phone ?? usual;
  if (!me.phoneVerified) {
    await api('PATCH', 'me', { phone });
    await api('POST', 'me/phone/codes');
    // Taken out of the outbox, so that the first text there is one that the story caused.
    const { texts } = standIn.outbox.sent;
    const [sent] = texts.splice(
      texts.findLastIndex(({ to }) => to === phone),
      1,
    );
    await api('POST', 'me/phone/verification', { code: sent?.text.match(/\d{6}/)?.[0] });
  }
  return { ...person, phone };
}

/** Makes the sample family through the API, or mends it after a sign-out, a leaving or unpairing. */
export async function ensureSampleFamily(standIn: StandInParts): Promise<SampleFamily> {
  const before = await standIn.savedState.read('sample-family');
  const anna = await signIn(standIn, 'Anna', 'owner', before);
  const ben = await signIn(standIn, 'Ben', 'member', before);
  const owner = callerFor(standIn, anna.token);
  const member = callerFor(standIn, ben.token);
  const find = async (api: ApiCaller, id?: string) =>
    (await api<Watch[]>('GET', 'watches')).find(watch =>
      id ? watch.id === id : watch.phoneNumber === WEARER.phoneNumber,
    );

  const watch = (await find(owner, before?.watchId)) ?? (await pair(standIn, owner));
  const contacts = await owner<EmergencyContact[]>('GET', `watches/${watch.id}/contacts`);
  if (!(await find(member, watch.id))) {
    const { code } = await owner<Invite>('POST', `watches/${watch.id}/invites`);
    await member('POST', 'invites/redeem', { code });
  }
  const family = {
    imei: watch.imei,
    watchId: watch.id,
    wearerName: watch.wearerName,
    people: [
      await verifyNumber(standIn, anna, NUMBERS.Anna),
      await verifyNumber(standIn, ben, NUMBERS.Ben),
    ],
    contacts: contacts.map(({ name, phone }) => ({ name, phone })),
  };
  await standIn.watches.put(watch.imei, {});
  await standIn.timekeeper.settle();
  await standIn.savedState.write('sample-family', family);
  return family;
}

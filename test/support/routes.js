import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

const PHOTO = await sharp({ create: { width: 640, height: 480, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();
const AS_JPEG = { 'content-type': 'image/jpeg' };
const WEARER = { wearerName: 'Harold', phoneNumber: '+447700900999', timeZone: 'Europe/London' };

const newEmail = () => `${randomUUID()}@example.com`;
let numbersGiven = 0;
const newNumber = () => ({ name: 'Tom', phone: `+441632960${100 + (numbersGiven++ % 900)}` });

/** A family with a pretend watch, and the steps that put it in the state which a route needs. */
export class Scene {
  static async start(world, options) {
    const family = await world.family(options);
    const guest = await world.signIn('Gus', { email: newEmail() });
    return Object.assign(new Scene(), { world, ...family, member: family.people[1], guest });
  }

  at(part) {
    return `watches/${this.watchId}/${part}`;
  }

  async withoutAlerts() {
    const { openAlerts } = await this.owner.get(`watches/${this.watchId}`);
    for (const { id } of openAlerts) await this.owner.post(`alerts/${id}/resolve`);
  }

  /** Resolves any emergency, then raises a new one. */
  async newAlert() {
    await this.withoutAlerts();
    await this.watch.sos();
    const [{ id }] = await this.owner.get(this.at('alerts'));
    return { alertId: id };
  }

  async claimedAlert(caller) {
    const ids = await this.newAlert();
    await (caller === this.owner ? caller : this.member).post(`alerts/${ids.alertId}/claim`);
    return ids;
  }

  /** Deletes the last of a list, and returns a name and number that fit in its place. */
  async roomIn(list) {
    const last = (await this.owner.get(this.at(list))).findLast(item => !item.deleting);
    if (last) await this.owner.delete(this.at(`${list}/${last.id}`));
    await this.world.settle();
    return newNumber();
  }

  async newIn(list) {
    return (await this.owner.post(this.at(list), await this.roomIn(list))).id;
  }

  async guestOutside() {
    await this.guest.request('DELETE', this.at(`members/${this.guest.id}`));
  }

  async guestInside() {
    await this.guestOutside();
    await this.world.join(this.watchId, this.owner, this.guest);
    return { userId: this.guest.id };
  }

  /** Makes the guest an owner of each watch that `caller` owns. */
  async shareOwnership(caller) {
    const watches = caller.id ? await caller.get('watches') : [];
    for (const { id } of watches.filter(({ role }) => role === 'owner')) {
      await this.world.join(id, caller, this.guest);
      await caller.patch(`watches/${id}/members/${this.guest.id}`, { role: 'owner' });
    }
  }

  async unpairedWatch() {
    return { ...(await this.world.registerWatch()), ...WEARER };
  }

  /** Another watch of the same owner and member. */
  async secondWatch() {
    const { id } = await this.owner.post('watches', await this.unpairedWatch());
    await this.world.join(id, this.owner, this.member);
    return { watchId: id };
  }

  async withPhoto() {
    await this.owner.request('PUT', this.at('photo'), PHOTO, AS_JPEG);
  }

  async signInProof() {
    const email = newEmail();
    const ask = () => this.world.stranger.post('sign-in/codes', { email });
    return { email, code: await this.world.emailedCode(email, ask) };
  }

  /** Saves a new number for the caller, if they are signed in, and returns it. */
  async ownNumber(caller) {
    const { phone } = newNumber();
    await caller.request('PATCH', 'me', { phone });
    return phone;
  }

  /** The code for a new number of the caller's, or any code for one who cannot get one. */
  async numberProof(caller) {
    const phone = await this.ownNumber(caller);
    await caller.request('POST', 'me/phone/codes');
    const text = (await this.world.outbox()).texts.findLast(({ to }) => to === phone)?.text;
    return { code: text?.slice(0, 6) ?? '000000' };
  }

  /** A request that `caller` can make if they have the route's access: `[method, path, body, headers]`. */
  async requestFor(route, caller, otherIds = {}) {
    const [method, pattern] = route.split(' ');
    const { body, headers, query = '', ...own } = (await ROUTES[route][1]?.(this, caller)) ?? {};
    const ids = { watchId: this.watchId, ...own, ...otherIds };
    const path = pattern.replace(/:(\w+)/g, (_, name) => ids[name]);
    return { ids, request: [method, path + query, body, headers] };
  }
}

const withBody = make => async scene => ({ body: await make(scene) });
const withNewAlert = scene => scene.newAlert();
const withRoomForCaller = async scene => void (await scene.roomIn('phone-book'));
const withPhoto = scene => scene.withPhoto();

function listRoutes(list, idName) {
  const withItem = async scene => ({ [idName]: await scene.newIn(list) });
  return {
    [`GET watches/:watchId/${list}`]: ['member'],
    [`POST watches/:watchId/${list}`]: ['member', withBody(scene => scene.roomIn(list))],
    [`PATCH watches/:watchId/${list}/:${idName}`]: [
      'member',
      async scene => ({ ...(await withItem(scene)), body: { name: 'Thomas' } }),
    ],
    [`DELETE watches/:watchId/${list}/:${idName}`]: ['member', withItem],
  };
}

/**
 * Every route: who may call it, and how to get ready for a request that succeeds, any number of
 * times. `signed` is a public route whose address is its secret. `any-family` is for a member of
 * any family.
 */
export const ROUTES = {
  'GET health': ['public'],
  'GET health/channels': ['public'],
  'POST sign-in/codes': ['public', withBody(() => ({ email: newEmail() }))],
  'POST sign-in/sessions': ['public', withBody(scene => scene.signInProof())],
  'GET text-receipts/:id': ['signed', () => ({ id: randomUUID(), query: '?status=1' })],

  'DELETE sign-in/sessions/current': ['signed-in'],
  'DELETE sign-in/sessions/others': ['signed-in'],
  'DELETE me': ['signed-in', (scene, caller) => scene.shareOwnership(caller)],
  'GET time-zones': ['signed-in', () => ({ query: '?search=san' })],
  'GET channels': ['signed-in'],
  'GET me': ['signed-in'],
  'PATCH me': ['signed-in', withBody(() => ({ displayName: 'Annie', phone: null }))],
  'POST me/phone/codes': [
    'any-family',
    async (scene, caller) => {
      await scene.ownNumber(caller);
      return { body: { by: 'text' } };
    },
  ],
  'POST me/phone/verification': [
    'any-family',
    async (scene, caller) => ({ body: await scene.numberProof(caller) }),
  ],
  'GET me/test-alert': ['signed-in'],
  'POST me/test-alert': ['any-family', scene => scene.withoutAlerts()],
  'GET devices/current': ['signed-in'],
  'PUT devices/current': [
    'signed-in',
    withBody(() => ({ pushToken: randomUUID(), platform: 'ios' })),
  ],
  'DELETE devices/current': ['signed-in'],
  'GET watches': ['signed-in'],
  'POST watches': ['signed-in', withBody(scene => scene.unpairedWatch())],
  'POST watches/label-check': ['signed-in', withBody(scene => scene.world.registerWatch())],
  'POST invites/redeem': [
    'signed-in',
    withBody(async scene => {
      const { id } = await scene.guest.post('watches', await scene.unpairedWatch());
      return { code: (await scene.guest.post(`watches/${id}/invites`)).code };
    }),
  ],

  'GET watches/:watchId': ['member'],
  'PATCH watches/:watchId': ['owner', withBody(() => ({ ...WEARER, lowBatteryPct: 25 }))],
  'DELETE watches/:watchId': ['owner', scene => scene.secondWatch()],
  'GET watches/:watchId/photo': ['member', withPhoto],
  'PUT watches/:watchId/photo': ['owner', () => ({ body: PHOTO, headers: AS_JPEG })],
  'DELETE watches/:watchId/photo': ['owner', withPhoto],
  'POST watches/:watchId/call': ['member'],
  'POST watches/:watchId/find': ['member', scene => scene.world.skip(61)],
  'GET watches/:watchId/fall-sensitivity': ['member'],
  'PUT watches/:watchId/fall-sensitivity': [
    'owner',
    withBody(async scene => {
      const { requested } = await scene.owner.get(scene.at('fall-sensitivity'));
      return { level: requested === 'high' ? 'low' : 'high' };
    }),
  ],
  'POST watches/:watchId/locate': ['member'],
  'POST watches/:watchId/fall-sensitivity/test': ['owner', scene => scene.withoutAlerts()],
  'DELETE watches/:watchId/fall-sensitivity/test': ['owner'],
  'GET watches/:watchId/positions/latest': ['member'],
  'GET watches/:watchId/positions': [
    'member',
    () => ({ query: `?day=${new Date(Date.now() - 2 * 86_400_000).toISOString().slice(0, 10)}` }),
  ],

  ...listRoutes('contacts', 'contactId'),
  'PUT watches/:watchId/contacts/order': [
    'member',
    withBody(async scene => {
      const contacts = await scene.owner.get(scene.at('contacts'));
      return { ids: contacts.map(({ id }) => id).reverse() };
    }),
  ],
  'GET watches/:watchId/contact-tests': ['member'],
  'POST watches/:watchId/contacts/:contactId/test': [
    'member',
    async scene => {
      await scene.withoutAlerts();
      return { contactId: await scene.newIn('contacts') };
    },
  ],
  ...listRoutes('phone-book', 'entryId'),
  'POST watches/:watchId/phone-book/callers': ['member', withRoomForCaller],
  'POST watches/:watchId/phone-book/retry': ['member'],

  'GET watches/:watchId/members': ['member'],
  'PATCH watches/:watchId/members/:userId': [
    'owner',
    async scene => ({ ...(await scene.guestInside()), body: { role: 'owner' } }),
  ],
  'DELETE watches/:watchId/members/:userId': ['owner', scene => scene.guestInside()],
  'GET watches/:watchId/invites': ['owner'],
  'POST watches/:watchId/invites': ['owner'],
  'DELETE watches/:watchId/invites/:inviteId': [
    'owner',
    async scene => ({ inviteId: (await scene.owner.post(scene.at('invites'))).id }),
  ],

  'GET watches/:watchId/events': ['member'],
  'GET watches/:watchId/alerts': ['member'],
  'GET alerts/:alertId': ['member', withNewAlert],
  'POST alerts/:alertId/receipt': ['member', withNewAlert],
  'PUT alerts/:alertId/fall-outcome': [
    'member',
    async scene => {
      const ids = await scene.newAlert();
      await scene.watch.fall('hard');
      return { ...ids, body: { fallOutcome: 'real' } };
    },
  ],
  'POST alerts/:alertId/claim': ['member', withNewAlert],
  'POST alerts/:alertId/release': ['member', (scene, caller) => scene.claimedAlert(caller)],
  'POST alerts/:alertId/resolve': [
    'member',
    async (scene, caller) => ({
      ...(await scene.claimedAlert(caller)),
      body: { fallOutcome: 'real', lastAlarmAt: (await scene.latestAlert()).lastAlarmAt },
    }),
  ],
};

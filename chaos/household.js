import { Emergency } from './emergency.js';
import { Phone } from './phone.js';
import { STORIES } from './stories.js';
import { Watch } from './watch.js';

/** A watch, three phones and three contacts, who go through one emergency after another. */
export class Household {
  past = [];

  static async gather(scene, number, dice) {
    const people = ['Anna', 'Ben', 'Cara'].map(name => `${name}${number}`);
    const family = await scene.fleet.family({
      people,
      contacts: 3,
      watch: 'none',
      numbers: 'verified',
    });
    return new Household(scene, family, number, dice);
  }

  constructor(scene, { imei, watchId, people, contacts }, number, dice) {
    Object.assign(this, { scene, watchId, number, dice });
    this.watch = new Watch(scene, imei, dice.for('watch'));
    this.phones = people.map(person => new Phone(scene, person, dice.for(person.name)));
    this.contacts = contacts.map(contact => contact.phone);
  }

  /** Begins emergencies for as long as `isWanted`, and sees the last one through. */
  async live(isWanted) {
    const { scene, dice } = this;
    // The third app stays closed.
    for (const phone of this.phones.slice(0, 2)) {
      phone.keepAppOpen().catch(error => scene.fail(error));
    }
    await scene.pause(dice.between(0, 3000));
    while (isWanted()) {
      const turn = this.past.length;
      const emergency = (this.emergency = new Emergency(this, dice.for(turn)));
      await STORIES[(this.number + turn) % STORIES.length](emergency);
      await emergency.claim();
      await emergency.everyPhoneIsReached();
      // Now and then the claim stands past the deadline, which must not escalate.
      if (dice.between(0, 3) === 0) await this.outlast(emergency.escalatesAt);
      await emergency.resolve();
      this.past.push(emergency);
    }
  }

  async outlast(deadline) {
    await this.scene.within(Infinity, () => this.scene.fleet.now() > deadline);
    await this.scene.pause(1500);
  }
}

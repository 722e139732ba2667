import { createHash } from 'node:crypto';

/** Seeded choices. Each actor has its own, so that one's timing does not shift another's. */
export class Dice {
  thrown = 0;

  constructor(seed) {
    this.seed = seed;
  }

  for(name) {
    return new Dice(`${this.seed}/${name}`);
  }

  /** A whole number from `low` to `high`, both included. */
  between(low, high) {
    const hash = createHash('sha256').update(`${this.seed}#${this.thrown++}`).digest();
    return low + (hash.readUInt32BE() % (high - low + 1));
  }

  pick(list) {
    return list[this.between(0, list.length - 1)];
  }
}

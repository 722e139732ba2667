import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const isCommit = data => data.includes('commit\0');

/** One server's way to PostgreSQL, through a relay that a test can break. */
export class DatabaseLine {
  links = new Set();
  /** Which connections are closed as they open: none, `listener` or `all`. */
  refuses = null;
  hangs = false;

  /** Resolves with the address to use in place of `databaseUrl`. */
  async open(databaseUrl) {
    const { hostname, port } = new URL(databaseUrl);
    this.server = createServer({ noDelay: true }, near => {
      this.relay(near, connect({ host: hostname, port: port || 5432, noDelay: true }));
    });
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const host = `127.0.0.1:${this.server.address().port}`;
    return Object.assign(new URL(databaseUrl), { host }).href;
  }

  /** Closes the LISTEN connection, or `all`, and refuses new ones until `mend`. */
  cut(which) {
    this.refuses = which;
    for (const link of this.links) if (this.isRefused(link)) link.close();
  }

  /** Every connection stays open and carries nothing ever again, as behind a dead router. */
  hang() {
    this.hangs = true;
    for (const link of this.links) link.isDead = true;
  }

  /** New connections work again. */
  mend() {
    Object.assign(this, { refuses: null, hangs: false });
  }

  /** Resolves when a transaction that mentions `text` has committed and its reply was lost. */
  loseCommitReply(text) {
    return new Promise(resolve => (this.trap = { text, step: 'reply', resolve }));
  }

  /** Resolves when a transaction that mentions `text` is stuck just before its commit. */
  holdCommit(text) {
    return new Promise(resolve => (this.trap = { text, step: 'request', resolve }));
  }

  /** Resolves when the connection that sent a statement with `text` has been closed instead. */
  failStatement(text) {
    return new Promise(resolve => (this.trap = { text, step: 'statement', resolve }));
  }

  close() {
    this.server.close();
    this.cut('all');
  }

  isRefused(link) {
    return this.refuses === 'all' || (this.refuses === 'listener' && link.isListener);
  }

  relay(near, far) {
    const link = { isDead: this.hangs, close: () => [near, far].forEach(end => end.destroy()) };
    const spring = () => {
      link.close();
      link.trap.resolve();
    };
    this.links.add(link);
    for (const end of [near, far]) {
      end.on('error', () => undefined).on('close', () => link.isDead || link.close());
    }
    near.on('data', data => {
      link.isListener ??= data.includes('listener');
      if (this.isRefused(link)) return link.close();
      if (this.trap && data.includes(this.trap.text)) [link.trap, this.trap] = [this.trap, null];
      if (link.trap?.step === 'statement') return spring();
      link.isCommitting = link.trap && isCommit(data);
      if (link.isCommitting && link.trap.step === 'request') link.trap.resolve();
      else if (!link.isDead) far.write(data);
    });
    far.on('data', data => {
      if (link.isCommitting && link.trap.step === 'reply') spring();
      else if (!link.isDead) near.write(data);
    });
  }
}

import smpp from 'smpp';
import { until } from '../../support/until.js';
import { listenForTest } from './servers.js';

const RECEIPT = 4;

/** The mobile network behind Kannel: an SMPP server that joins the parts of a text as a phone does. */
export class Carrier {
  /** Whole texts, oldest first: `{to, from, text, parts, dataCoding, report, reply}`. */
  texts = [];
  /** Numbers that it refuses. */
  barred = new Set();
  /** While false, Kannel cannot log in. */
  isUp = true;
  unfinished = new Map();
  partsSeen = 0;

  async listen() {
    this.port = await listenForTest(
      smpp.createServer(session => {
        session.on('error', () => undefined);
        session.on('enquire_link', pdu => session.send(pdu.response()));
        session.on('submit_sm', pdu => this.take(session, pdu));
        session.on('bind_transceiver', pdu =>
          this.isUp ? session.send(pdu.response()) : session.destroy(),
        );
      }),
    );
  }

  take(session, pdu) {
    const [from, to] = [pdu.source_addr, pdu.destination_addr].map(digits => `+${digits}`);
    if (this.barred.has(to)) {
      return session.send(pdu.response({ command_status: smpp.ESME_RINVDSTADR }));
    }
    const id = String(++this.partsSeen);
    session.send(pdu.response({ message_id: id }));

    const [reference, count = 1, number = 1] = pdu.short_message.udh?.[0].subarray(2) ?? [id];
    const parts = this.unfinished.get(to + reference) ?? [];
    parts[number - 1] = { id, text: pdu.short_message.message };
    this.unfinished.set(to + reference, parts);
    if (parts.filter(Boolean).length < count) return;
    this.unfinished.delete(to + reference);

    /** Sends a receipt: DELIVRD, UNDELIV or EXPIRED. */
    const report = state =>
      session.deliver_sm({
        source_addr: pdu.destination_addr,
        destination_addr: pdu.source_addr,
        esm_class: RECEIPT,
        short_message:
          `id:${parts[0].id} sub:001 dlvrd:001 submit date:2701010000 done date:2701010000 ` +
          `stat:${state} err:000 text:`,
      });
    const text = parts.map(part => part.text).join('');
    const reply = words =>
      session.deliver_sm({
        source_addr: pdu.destination_addr,
        destination_addr: pdu.source_addr,
        short_message: words,
      });
    this.texts.push({ to, from, text, parts: count, dataCoding: pdu.data_coding, report, reply });
  }

  textTo(contact) {
    const number = contact.phone ?? contact;
    return until(() => this.texts.find(({ to }) => to === number), `a text to ${number}`);
  }
}

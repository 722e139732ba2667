export type BaresipEvent =
  | { type: 'ready' | 'ringing' | 'encrypted' | 'picked_up' | 'pressed_one' | 'registered' }
  /** Somebody is calling us, or has told baresip to call another number. */
  | { type: 'second_call' }
  /** `status` is a SIP status, or baresip's own words for a local error. */
  | { type: 'closed' | 'not_registered' | 'options_answered'; status: string };

/**
 * The far end's words (reason phrases, display names, headers) appear in baresip's log too, but
 * never at the start of a line: a header can hold a line break only with white space after it.
 * So each pattern starts with the line, and passes over nothing that the far end wrote.
 */
const PLAIN_EVENTS = [
  ['ready', /^baresip is ready/],
  ['ringing', /^call: SIP Progress: 18\d /],
  ['encrypted', /^srtp: audio: SRTP is Enabled/],
  ['picked_up', /^[^\s:]+@\S+: Call established: /],
  ['pressed_one', /^(received event: '1' \(end=0\)|call: received DTMF: '1')/],
  ['registered', /^[^\s:]+@\S+: \{\d+\/\w+\/\w+\} 2\d\d /],
  ['second_call', /^(sip:\S+: Incoming call from|menu: transferring call)/],
] as const;

/** The words after a status are the far end's, and may quote the number. */
const EVENTS_WITH_STATUS = [
  ['closed', /^sip:\S+: session closed(?:: (\d{3}|.*))?/],
  ['closed', /^menu: (audio error|ua_connect failed)/],
  ['closed', /^call: (error in|mediaenc) /],
  ['not_registered', /^reg: sip:\S+: (?:Register: )?(\d{3}|.*)/],
  ['not_registered', /^ua: SIP register failed: (.*)/],
  ['options_answered', /^----- OPTIONS of /],
  ['options_answered', /^sip:\S+: OPTIONS failed: (\d{3})/],
  ['options_answered', /^(?:options reply error|menu: ua_options failed): (.*)/],
] as const;

/** What one line of baresip 1.0's log means, if anything. */
export function readBaresipLine(line: string): BaresipEvent | undefined {
  for (const [type, pattern] of PLAIN_EVENTS) if (pattern.test(line)) return { type };
  for (const [type, pattern] of EVENTS_WITH_STATUS) {
    const found = pattern.exec(line);
    if (found) return { type, status: found[1] ?? '200' };
  }
  return undefined;
}

import * as backend from '@family-sos/backend';
import type { CleanedEnv } from 'envalid';
import { explain } from '../failure.js';
import { CALL, EMAIL, LOOK_UPS, RELAY, TEXT } from './catalogue.js';
import type { Settings, Specs } from './settings.js';

/** Builds an adapter from its settings. An adapter that refuses them is one more problem. */
function adapter<Group extends Specs, Adapter>(
  group: Group,
  build: (values: CleanedEnv<Group>) => Adapter | Promise<Adapter>,
) {
  return async (settings: Settings, wayOut?: string): Promise<Adapter | undefined> => {
    const values = settings.read(group, wayOut);
    try {
      return values && (await build(values));
    } catch (error) {
      const names = Object.keys(group).join(', ');
      settings.complain(`${names}: ${explain(error)}`, ...(wayOut ? [`  ${wayOut}`] : []));
      return undefined;
    }
  };
}

export const mailFrom = adapter(EMAIL, set =>
  backend.smtpMail({ url: set.SMTP_URL, from: set.EMAIL_FROM }),
);

export const kannelOptions = (set: CleanedEnv<typeof TEXT>): backend.KannelOptions => ({
  url: set.KANNEL_URL,
  statusUrl: set.KANNEL_STATUS_URL,
  from: set.TEXT_FROM,
  receiptsUrl: set.RECEIPTS_URL,
});

export const smsFrom = adapter(TEXT, set => backend.kannelSms(kannelOptions(set)));

export const voiceFrom = adapter(CALL, async set => {
  await backend.checkVoicePrograms();
  return backend.baresipVoice({
    account: set.SIP_ACCOUNT,
    user: set.SIP_USER,
    password: set.SIP_PASSWORD,
    register: set.SIP_REGISTER,
    srtp: set.SIP_SRTP,
    dialPrefix: set.SIP_DIAL_PREFIX,
    callerNumber: set.SIP_CALLER_NUMBER,
    networkInterface: set.SIP_INTERFACE,
  });
});

export const relayFrom = adapter(RELAY, set =>
  backend.pushRelay({ url: set.PUSH_RELAY_URL, secret: set.PUSH_RELAY_SECRET }),
);

export const lookUpsFrom = adapter(LOOK_UPS, set => ({
  locator: set.LOCATOR_URL ? backend.ichnaeaLocator(set.LOCATOR_URL) : null,
  geocoder: set.GEOCODER_URL ? backend.nominatimGeocoder(set.GEOCODER_URL) : null,
}));

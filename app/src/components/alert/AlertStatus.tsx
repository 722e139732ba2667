import { isEmergency, SECOND, type AlertDetail, type ChannelStatus } from '@family-sos/contract';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { useMe } from '../../services/queries/account';
import { useChannels } from '../../services/queries/channels';
import { ageOf, describeMoment } from '../../utils/time';
import { Notice, type NoticeProps } from '../ui/Notice';
import { ALERT_KINDS, describeResponse, HEALTH_WORDS } from './wording';

const NO_CONTACTS = 'There are no emergency contacts to call.';
const NO_CHANNELS = 'This server cannot text or call the emergency contacts. Call them yourself.';

/** What this server does to emergency contacts, which may be nothing. */
function describeReach({ sms = true, voice = true }: Partial<ChannelStatus> = {}): string {
  return [sms && 'texted', voice && 'called'].filter(Boolean).join(' and ');
}

function describeCountdown(
  { contacts, escalatesAt }: AlertDetail,
  reach: string,
  now: number,
): string {
  if (contacts.length === 0) return NO_CONTACTS;
  if (!reach) return NO_CHANNELS;
  const seconds = escalatesAt ? Math.ceil(-ageOf(escalatesAt, now) / SECOND) : 0;
  if (seconds <= 0) return `Emergency contacts are about to be ${reach}.`;
  return `Emergency contacts are ${reach} in ${seconds}\u00A0s.`;
}

function describeCalls({ contacts, steps }: AlertDetail, reach: string): string {
  const calls = steps.filter(step => step.kind === 'call');
  const ringing = calls.find(call => call.note === 'ringing');
  if (ringing) return `Calling ${ringing.contactName} now.`;
  const last = calls.filter(call => call.status !== 'pending' && call.note !== 'cancelled').at(-1);
  if (last?.status === 'answered') return `${last.contactName} answered the call and pressed 1.`;
  if (contacts.length === 0) return NO_CONTACTS;
  if (!reach) return NO_CHANNELS;
  return calls.length === 0 || calls.some(call => call.status === 'pending')
    ? `Emergency contacts are being ${reach}.`
    : 'No emergency contact has answered.';
}

function detailsOf(alert: AlertDetail, reach: string, now: number): Omit<NoticeProps, 'title'> {
  const when = (instant: string | null) => (instant ? describeMoment(instant, now) : '');
  switch (alert.state) {
    case 'open':
      return { tone: 'bad', icon: 'clock', body: describeCountdown(alert, reach, now) };
    case 'escalating':
      return { tone: 'bad', icon: 'phone-call', body: describeCalls(alert, reach) };
    case 'claimed':
      return { tone: 'info', icon: 'user-check', body: `Since ${when(alert.claimedAt)}.` };
    case 'resolved':
      return { tone: 'good', icon: 'check-circle', body: when(alert.resolvedAt) };
  }
}

/** Who is dealing with the alert, and what happens next. */
export function AlertStatus({ alert }: { alert: AlertDetail }) {
  const now = useNow();
  const reach = describeReach(useChannels().data);
  const title = describeResponse(alert, useMe().data?.id);
  useAnnouncement(
    [title, alert.state === 'escalating' && describeCalls(alert, reach)].filter(Boolean).join('. '),
  );

  const { body, ...look } = detailsOf(alert, reach, now);
  const unresolved = alert.state !== 'resolved';
  const urgent = unresolved && isEmergency(alert.type);
  const health = unresolved && !isEmergency(alert.type) && HEALTH_WORDS[alert.type];
  return (
    <>
      {title && (
        <Notice
          {...look}
          title={title}
          body={urgent ? `${body} No ambulance has been called.` : body}
        />
      )}
      {health && (
        <Notice
          tone="waiting"
          icon={ALERT_KINDS[alert.type].icon}
          title={health.title}
          body={health.advice}
        />
      )}
    </>
  );
}

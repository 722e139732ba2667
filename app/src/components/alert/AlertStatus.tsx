import { isEmergency, SECOND, type AlertDetail } from '@family-sos/contract';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { useMe } from '../../services/queries/account';
import { ageOf, describeMoment } from '../../utils/time';
import { Notice, type NoticeProps } from '../ui/Notice';
import { ALERT_KINDS, describeResponse, HEALTH_WORDS } from './wording';

function describeCountdown({ contacts, escalatesAt }: AlertDetail, now: number): string {
  if (contacts.length === 0) return 'There are no emergency contacts to call.';
  const seconds = escalatesAt ? Math.ceil(-ageOf(escalatesAt, now) / SECOND) : 0;
  if (seconds <= 0) return 'Emergency contacts are about to be texted and called.';
  return `Emergency contacts are texted and called in ${seconds}\u00A0s.`;
}

function describeCalls({ contacts, steps }: AlertDetail): string {
  const calls = steps.filter(step => step.kind === 'call');
  const ringing = calls.find(call => call.note === 'ringing');
  if (ringing) return `Calling ${ringing.contactName} now.`;
  const last = calls.filter(call => call.status !== 'pending' && call.note !== 'cancelled').at(-1);
  if (last?.status === 'answered') return `${last.contactName} answered the call and pressed 1.`;
  if (contacts.length === 0) return 'There are no emergency contacts to call.';
  return calls.length === 0 || calls.some(call => call.status === 'pending')
    ? 'Emergency contacts are being texted and called.'
    : 'No emergency contact has answered.';
}

function detailsOf(alert: AlertDetail, now: number): Omit<NoticeProps, 'title'> {
  const when = (instant: string | null) => (instant ? describeMoment(instant, now) : '');
  switch (alert.state) {
    case 'open':
      return { tone: 'bad', icon: 'clock', body: describeCountdown(alert, now) };
    case 'escalating':
      return { tone: 'bad', icon: 'phone-call', body: describeCalls(alert) };
    case 'claimed':
      return { tone: 'info', icon: 'user-check', body: `Since ${when(alert.claimedAt)}.` };
    case 'resolved':
      return { tone: 'good', icon: 'check-circle', body: when(alert.resolvedAt) };
  }
}

/** Who is dealing with the alert, and what happens next. */
export function AlertStatus({ alert }: { alert: AlertDetail }) {
  const now = useNow();
  const title = describeResponse(alert, useMe().data?.id);
  useAnnouncement(
    [title, alert.state === 'escalating' && describeCalls(alert)].filter(Boolean).join('. '),
  );

  const { body, ...look } = detailsOf(alert, now);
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

import { describeResponse, isEmergency, type AlertDetail } from '@family-sos/contract';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { useMe } from '../../services/queries/account';
import { useChannels } from '../../services/queries/channels';
import { describeMoment } from '../../utils/time';
import { Notice, type NoticeProps } from '../ui/Notice';
import {
  describeContacts,
  describeCountdown,
  describeRinging,
  mustCallContacts,
} from './describe-calls';
import { ALERT_KINDS, HEALTH_WORDS } from './wording';

const LOOKS: Record<AlertDetail['state'], Pick<NoticeProps, 'tone' | 'icon'>> = {
  open: { tone: 'bad', icon: 'clock' },
  escalating: { tone: 'bad', icon: 'phone-call' },
  claimed: { tone: 'info', icon: 'user-check' },
  resolved: { tone: 'good', icon: 'check-circle' },
};

const joined = (...sentences: (string | false | null)[]) => sentences.filter(Boolean).join(' ');

/** Who is dealing with the alert, and what happens next. Its children act on that. */
export function AlertStatus({ alert, children }: { alert: AlertDetail; children?: ReactNode }) {
  const now = useNow();
  const channels = useChannels().data ?? {};
  const response = describeResponse(alert, useMe().data?.id);
  // With large text, only the title is sure to be in sight.
  const mustCall = mustCallContacts(alert);
  const title = mustCall ? 'Call the contacts yourself' : response;
  const calls = joined(describeContacts(alert, channels), describeRinging(alert));
  useAnnouncement([title, alert.state === 'escalating' && calls].filter(Boolean).join('. '));

  const when = (instant: string | null) => (instant ? describeMoment(instant, now) : '');
  const body = {
    open: joined(calls, describeCountdown(alert, channels, now)),
    escalating: joined(calls, mustCall && `${response}.`),
    claimed: `Since ${when(alert.claimedAt)}.`,
    resolved: when(alert.resolvedAt),
  }[alert.state];
  const unresolved = alert.state !== 'resolved';
  const urgent = unresolved && isEmergency(alert.type);
  const health = unresolved && !isEmergency(alert.type) && HEALTH_WORDS[alert.type];
  return (
    <>
      {title && (
        <Notice
          {...LOOKS[alert.state]}
          title={title}
          body={joined(body, urgent && 'No ambulance has been called.')}
        >
          {children}
        </Notice>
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

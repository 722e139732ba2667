import { useChannels } from '../../services/queries/channels';
import { Notice } from '../ui/Notice';

/** Says so while the server's texts or calls are not getting out. */
export function FailingChannelsNotice({ inEmergency = false }: { inEmergency?: boolean }) {
  const failing = useChannels().data?.failing ?? [];
  const [texts, calls] = [failing.includes('sms'), failing.includes('voice')];
  if (!texts && !calls) return null;
  const subject = texts && calls ? 'Texts and calls' : texts ? 'Texts' : 'Calls';
  return (
    <Notice
      tone="bad"
      icon="phone-off"
      title={`${subject} are not getting out`}
      body={
        inEmergency
          ? 'Family and contacts may not have heard. Call them yourself.'
          : 'An emergency may not reach contacts, or a phone whose app is closed. Tell whoever runs the server.'
      }
    />
  );
}

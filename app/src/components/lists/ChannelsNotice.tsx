import type { ChannelStatus } from '@family-sos/contract';
import { useChannels } from '../../services/queries/channels';
import { Notice } from '../ui/Notice';

function describeLack({ sms, voice }: ChannelStatus): [lack: string, outcome: string] {
  if (sms) return ['call', 'Contacts get a text, but no call.'];
  if (voice) return ['text', 'Contacts get a call, but no text with the location.'];
  return ['text or call', 'Contacts hear nothing unless you call them yourself.'];
}

/** Says so when this server cannot reach emergency contacts in both ways. */
export function ChannelsNotice() {
  const { data: channels } = useChannels();
  if (!channels || (channels.sms && channels.voice)) return null;
  const [lack, outcome] = describeLack(channels);
  return (
    <Notice
      tone="waiting"
      icon="phone-off"
      title={`This server cannot ${lack}`}
      body={`${outcome} Whoever runs the server can set that up.`}
    />
  );
}

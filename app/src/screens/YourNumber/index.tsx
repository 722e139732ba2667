import type { CodeDelivery } from '@family-sos/contract';
import { useState } from 'react';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useLeave } from '../../hooks/useLeave';
import type { ScreenProps } from '../../navigation/routes';
import { useMe } from '../../services/queries/account';
import { useChannels } from '../../services/queries/channels';
import { CodeStep } from './CodeStep';
import { NumberStep } from './NumberStep';

/** Asks for the person's number, and then for the code that was sent to it. */
export function YourNumberScreen({ navigation }: ScreenProps<'YourNumber'>) {
  const me = useMe();
  const channels = useChannels();
  const [sentBy, setSentBy] = useState<CodeDelivery>();
  const isVerified = sentBy && me.data?.phoneVerified;
  // Goes back if that screen led here, and takes this one's place if it did not.
  useLeave(isVerified ? () => navigation.popTo('YourPhone') : null);

  return (
    <Screen title="Your number">
      <Loaded query={me} what="your account">
        {user => (
          <Loaded query={channels} what="what this server can send">
            {status =>
              sentBy && user.phone ? (
                <CodeStep
                  phone={user.phone}
                  channels={status}
                  sentBy={sentBy}
                  onSent={setSentBy}
                  onChangeNumber={() => setSentBy(undefined)}
                />
              ) : (
                <NumberStep
                  me={user}
                  channels={status}
                  onSent={setSentBy}
                  onLeave={navigation.goBack}
                />
              )
            }
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}

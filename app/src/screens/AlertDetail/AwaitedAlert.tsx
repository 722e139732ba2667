import type { Watch } from '@family-sos/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Words } from '../../components/ui/Words';
import { dial } from '../../services/other-apps';

interface Props {
  query: UseQueryResult;
  watch?: Watch | null;
  /** The title of the push that opened it. */
  headline?: string;
}

/** An alert that the server has not yet described. The wearer can be called meanwhile. */
export function AwaitedAlert({ query, watch, headline }: Props) {
  // Someone who has left the family is told nothing more about the wearer.
  const heading = watch !== null && headline && (
    <Words role="heading" variant="display" ink="onSolid">
      {headline}
    </Words>
  );
  return (
    <Screen
      title="Alert"
      banner={heading ? { solid: 'red', content: heading } : undefined}
      footer={
        watch && (
          <Button
            icon="phone"
            label={`Call ${watch.wearerName}'s watch`}
            onPress={() => dial(watch.phoneNumber)}
          />
        )
      }
    >
      <Loaded query={query} what="this alert">
        {() => null}
      </Loaded>
    </Screen>
  );
}

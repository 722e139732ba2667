import type { Watch } from '@family-sos/contract';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Card';
import { Intro } from '../../components/ui/Intro';
import { Notice } from '../../components/ui/Notice';
import { Problem } from '../../components/ui/Problem';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { WithWatch } from '../../components/watch/WithWatch';
import { contactNameOf, useSaveNumber } from '../../components/wearer/useSaveNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../navigation/routes';
import { useNumberStep } from '../../services/queries/reach';

const LATER = 'You can save it later in Settings';

export function SaveNumberScreen({ navigation, route }: ScreenProps<'SaveNumber'>) {
  const numberStep = useNumberStep();
  function goOn() {
    if (!navigation.isFocused()) return;
    if (numberStep) navigation.replace('YourNumber');
    else navigation.popToTop();
  }
  return (
    <Screen title="Watch number">
      <WithWatch watchId={route.params.watchId}>
        {watch => <Offer watch={watch} onDone={goOn} />}
      </WithWatch>
    </Screen>
  );
}

function Offer({ watch, onDone }: { watch: Watch; onDone(): void }) {
  const { save, busy, denied, problem } = useSaveNumber(
    contactNameOf(watch),
    watch.phoneNumber,
    onDone,
  );
  useAnnouncement(denied ? LATER : '');
  return (
    <>
      <Intro
        title="Save the watch's number"
        body={`With it in your contacts, you will know that it is ${watch.wearerName} when the watch calls you.`}
      />
      <Group>
        <Row icon="watch" solid="navy" title={contactNameOf(watch)} detail={watch.phoneNumber} />
      </Group>
      {denied ? (
        <>
          <Notice
            tone="info"
            icon="info"
            title={LATER}
            body="This app is not allowed to use your contacts."
          />
          <Button label="Done" onPress={onDone} />
        </>
      ) : (
        <>
          <Problem message={problem} />
          <Button icon="user-plus" label="Save to contacts" busy={busy} onPress={save} />
          <Button kind="quiet" label="Not now" onPress={onDone} />
        </>
      )}
    </>
  );
}

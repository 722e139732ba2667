import { useState } from 'react';
import { Question } from '../../components/ui/Question';
import { Row } from '../../components/ui/Row';
import { useSendState } from '../../hooks/useSendState';
import { useSignOutOthers } from '../../services/queries/account';
import { toast } from '../../services/toast';

export function OtherPhonesRow() {
  const [asking, setAsking] = useState(false);
  const signOutOthers = useSignOutOthers();
  const sending = useSendState(signOutOthers);

  function close() {
    setAsking(false);
    signOutOthers.reset();
  }

  function onSuccess() {
    toast('Your other phones are signed out.');
    close();
  }

  return (
    <>
      <Row
        icon="smartphone"
        solid="slate"
        title="Sign out my other phones"
        detail="If one is lost or passed on"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Question
          {...sending}
          title="Sign out your other phones?"
          body="They stop getting alerts and new locations at once, and this phone stays signed in. If a lost phone can read your email, secure that too."
          confirm="Sign them out"
          onConfirm={() => signOutOthers.mutate(undefined, { onSuccess })}
          onCancel={close}
        />
      )}
    </>
  );
}

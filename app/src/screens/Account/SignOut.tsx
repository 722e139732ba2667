import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Question } from '../../components/ui/Question';
import { usePushGateway } from '../../contexts/live';
import { useSession } from '../../contexts/session';
import { useOffline } from '../../hooks/useOffline';
import { useChangeProfile } from '../../services/queries/account';

const STOPS = 'This phone will stop getting SOS and fall alerts in the app.';

/** `phone` is the person's own number, which signing out does not remove. */
export function SignOut({ phone }: { phone: string | null | undefined }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="outline" icon="log-out" label="Sign out" onPress={() => setAsking(true)} />
      {asking && <SignOutQuestion phone={phone} onCancel={() => setAsking(false)} />}
    </>
  );
}

function SignOutQuestion(props: { phone: string | null | undefined; onCancel(): void }) {
  const [phone] = useState(props.phone);
  const { end } = useSession();
  const gateway = usePushGateway();
  const offline = useOffline();
  const changeProfile = useChangeProfile();
  const signOut = useMutation({
    async mutationFn({ removeNumber }: { removeNumber: boolean }) {
      if (removeNumber) await changeProfile.mutateAsync({ phone: null });
      // Ending the session removes the registration too, so nothing waits for this.
      gateway.unregister().catch(() => {});
      await end();
    },
  });

  const goesOn = phone
    ? `Texts and calls to ${phone} go on, unless you remove the number.`
    : 'You stay in your families, so alerts can still come by email.';
  const later = `You are offline, so the server is told when the network is back.${phone ? ' Removing the number needs the network.' : ''}`;
  return (
    <Question
      title="Sign out?"
      body={[STOPS, goesOn, ...(offline ? [later] : [])].join(' ')}
      confirm={phone ? 'Sign out, keep texts and calls' : 'Sign out and stop alerts'}
      busy={signOut.isPending}
      problem={signOut.error && `You are still signed in. ${signOut.error.message}`}
      onConfirm={() => signOut.mutate({ removeNumber: false })}
      onCancel={props.onCancel}
    >
      {phone && (
        <Button
          kind="outline"
          label="Sign out, stop texts and calls"
          disabled={offline || signOut.isPending}
          onPress={() => signOut.mutate({ removeNumber: true })}
        />
      )}
    </Question>
  );
}

import type { Watch } from '@family-sos/contract';
import { Notice } from '../ui/Notice';

export function LapsedPlanBanner({ watch, brief }: { watch: Watch; brief?: boolean }) {
  if (watch.planStatus === 'active') return null;
  return (
    <Notice
      tone="bad"
      icon="pause-circle"
      title="Plan lapsed"
      body={
        brief
          ? 'Alerts and location are paused.'
          : 'Alerts and location are paused until the service plan is renewed. A new SOS or fall will not alert anyone. You can still edit the contacts.'
      }
    />
  );
}

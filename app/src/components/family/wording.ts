import { wouldWake, type Member, type ReachedBy, type Role } from '@family-sos/contract';
import type { Solid } from '../../styles/tokens';
import type { IconName } from '../ui/Icon';

export const ROLE_NAMES: Record<Role, string> = { owner: 'Owner', member: 'Member' };

const REACH: Record<ReachedBy, { icon: IconName; solid: Solid; detail: string }> = {
  call: { icon: 'phone-incoming', solid: 'green', detail: 'Gets a call in an emergency' },
  relay: { icon: 'bell', solid: 'green', detail: 'Gets alerts with the app closed, but no call' },
  text: {
    icon: 'bell-off',
    solid: 'amber',
    detail: 'Would not be woken. A closed app means only a text',
  },
  email: {
    icon: 'bell-off',
    solid: 'amber',
    detail: 'Would not be woken. A closed app means only an email',
  },
  nothing: {
    icon: 'bell-off',
    solid: 'amber',
    detail: 'Would not be woken. A closed app gets nothing',
  },
};

const WITHOUT_APP: Partial<Record<ReachedBy, string>> = {
  call: 'Gets a call in an emergency. No phone can show app alerts',
  text: 'Would not be woken. No phone can get alerts, only texts',
  email: 'Would not be woken. No phone can get alerts, only emails',
  nothing: 'Would not be woken. No phone can get alerts',
};

/** How an emergency reaches a member. */
export function reachOf({ reachedBy, deviceCount }: Member): (typeof REACH)[ReachedBy] {
  const reach = REACH[reachedBy];
  const detail = deviceCount === 0 && WITHOUT_APP[reachedBy];
  if (!detail) return reach;
  return { ...reach, detail, solid: wouldWake(reachedBy) ? reach.solid : 'red' };
}

export interface Step {
  /** The role afterwards, or null for out of the family. */
  role: Role | null;
  /** On the button that chooses it, and on the one that confirms it. */
  label: string;
  title: string;
  body: string;
  done: string;
}

export const leaving = (wearerName: string): Step => ({
  role: null,
  label: 'Leave and stop alerts',
  title: `Leave ${wearerName}'s family?`,
  body: `You will stop getting ${wearerName}'s alerts and seeing the location. An alert that you are on opens again for the others. To come back, you need a new invite.`,
  done: `You left ${wearerName}'s family.`,
});

export const STEPPING_DOWN: Step = {
  role: 'member',
  label: 'Stop being an owner',
  title: 'Stop being an owner?',
  body: 'You will still get every alert. Your unused invite codes stop working, and only an owner can make you one again.',
  done: 'You are no longer an owner.',
};

/** What an owner can do about someone else. */
export function stepsFor({ displayName: name, role }: Member, wearerName: string): Step[] {
  const otherRole: Step =
    role === 'member'
      ? {
          role: 'owner',
          label: 'Make owner',
          title: `Make ${name} an owner?`,
          body: 'Owners can change the settings, unpair the watch, and invite or remove anyone, including you. You stay an owner too.',
          done: `${name} is now an owner.`,
        }
      : {
          role: 'member',
          label: 'Make member',
          title: `Make ${name} a member?`,
          body: 'They will still get every alert, but no longer be an owner. Their unused invite codes stop working.',
          done: `${name} is no longer an owner.`,
        };
  const removal: Step = {
    role: null,
    label: 'Remove from family',
    title: `Remove ${name}?`,
    body: `They will stop getting ${wearerName}'s alerts and seeing the location at once. An alert that they are on opens again, and all unused invite codes stop working.`,
    done: `${name} was removed.`,
  };
  return [otherRole, removal];
}

import type { Member, Role } from '@family-sos/contract';
import type { Solid } from '../../styles/tokens';
import type { IconName } from '../ui/Icon';

export const ROLE_NAMES: Record<Role, string> = { owner: 'Owner', member: 'Member' };

/** How an emergency reaches a member. */
export function reachOf(member: Member): { icon: IconName; solid: Solid; detail: string } {
  const { deviceCount, wakeable, textable } = member;
  if (wakeable) {
    const detail = textable ? 'Gets alerts, with a text as backup' : 'Gets alerts';
    return { icon: 'bell', solid: 'green', detail };
  }
  if (textable) {
    return deviceCount > 0
      ? { icon: 'message-square', solid: 'blue', detail: 'Gets a text when the app is closed' }
      : { icon: 'message-square', solid: 'amber', detail: 'No phone can get alerts. Texts only' };
  }
  return deviceCount > 0
    ? { icon: 'bell', solid: 'amber', detail: 'Gets alerts only while the app is open' }
    : { icon: 'bell-off', solid: 'red', detail: 'No phone can get alerts' };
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

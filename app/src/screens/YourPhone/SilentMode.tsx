import { Platform } from 'react-native';
import { SaveContactRow } from '../../components/wearer/SaveContactRow';
import { Group } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';

const CONTACT_NAME = 'Family SOS';

const SECOND_STEPS = {
  ios: {
    title: '2. Turn on Emergency Bypass',
    detail: `On an iPhone, open ${CONTACT_NAME} in Contacts. Tap Edit, then Ringtone, and turn on Emergency Bypass.`,
  },
  android: {
    title: '2. Star the contact',
    detail: `On Android, open ${CONTACT_NAME} in Contacts and tap the star. In Do Not Disturb, allow calls from starred contacts. At night use Do Not Disturb, since a muted ringer stays silent.`,
  },
};

/** The two steps that let the server's calls ring a silenced phone. A browser shows both kinds. */
export function SilentMode({ callerNumber }: { callerNumber: string | null }) {
  const secondSteps = Platform.select({
    ios: [SECOND_STEPS.ios],
    android: [SECOND_STEPS.android],
    default: Object.values(SECOND_STEPS),
  });
  return (
    <Group heading="Ring through silent mode">
      {callerNumber ? (
        <SaveContactRow
          title="1. Save the calling number"
          detail={`${callerNumber}, as “${CONTACT_NAME}”`}
          name={CONTACT_NAME}
          number={callerNumber}
        />
      ) : (
        <Row
          icon="user-plus"
          solid="green"
          title="1. Save the calling number"
          detail={`Test your phone, then save the number that called as “${CONTACT_NAME}”.`}
        />
      )}
      {secondSteps.map(step => (
        <Row key={step.title} icon="volume-2" solid="blue" {...step} />
      ))}
    </Group>
  );
}

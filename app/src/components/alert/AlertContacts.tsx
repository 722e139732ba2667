import type { EmergencyContact } from '@family-sos/contract';
import { dial } from '../../services/other-apps';
import { Group } from '../ui/Card';
import { Row } from '../ui/Row';

export function AlertContacts({ contacts }: { contacts: EmergencyContact[] }) {
  return (
    <Group
      heading="Emergency contacts"
      footnote="If life may be at risk, call the emergency services yourself."
    >
      {contacts.length === 0 && <Row icon="users" solid="slate" title="None have been added" />}
      {contacts.map(({ id, name, phone }) => (
        <Row
          key={id}
          icon="phone"
          solid="green"
          title={name}
          detail={phone}
          label={`Call ${name}`}
          onPress={() => dial(phone)}
        />
      ))}
    </Group>
  );
}

import type { EmergencyContact } from '@family-sos/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOffline } from '../../hooks/useOffline';
import { announce } from '../../services/announce';
import { useReorderContacts } from '../../services/queries/contacts';
import { describeFailure } from '../../services/send-command';
import { ContactTestLine } from '../reach/ContactTestLine';
import { Group } from '../ui/Card';
import { Problem } from '../ui/Problem';
import { Question } from '../ui/Question';
import { ChoiceRow, Row } from '../ui/Row';
import { DragList } from './DragList';

const PLACES = ['first', 'second', 'third', 'fourth', 'fifth'];

interface Props {
  watchId: string;
  contacts: EmergencyContact[];
  onOpen(contactId: string): void;
}

/** The contacts in calling order. Dragging a handle, or tapping it, changes the order. */
export function OrderedContacts({ watchId, contacts, onOpen }: Props) {
  const offline = useOffline();
  const reorder = useReorderContacts(watchId);
  const [movingId, setMovingId] = useState<string>();
  const saving = reorder.isPending ? reorder.variables.ids : [];
  const shown = [...contacts].sort((a, b) => saving.indexOf(a.id) - saving.indexOf(b.id));
  const moving = shown.find(({ id }) => id === movingId);

  function move(contact: EmergencyContact | undefined, to: number) {
    setMovingId(undefined);
    if (!contact || shown[to] === contact) return;
    const ids = shown.map(({ id }) => id).filter(id => id !== contact.id);
    ids.splice(to, 0, contact.id);
    const onSuccess = () => announce(`${contact.name} is now called ${PLACES[to]}.`);
    reorder.mutate({ ids }, { onSuccess });
  }

  const rows = shown.map((contact, index) => ({
    id: contact.id,
    handleLabel: `Move ${contact.name}`,
    content: (
      <View style={styles.contact}>
        <View style={styles.line}>
          <Row
            icon="user"
            title={`${index + 1}. ${contact.name}`}
            detail={contact.phone}
            openEnded
            onPress={() => onOpen(contact.id)}
          />
        </View>
        <ContactTestLine contact={contact} />
      </View>
    ),
  }));
  const hint = shown.length > 1 ? 'Drag or tap a handle to change the order.' : undefined;

  return (
    <>
      <Group
        heading="Called in this order"
        footnote={reorder.isPending ? 'Saving the order…' : hint}
      >
        <DragList
          key={`${reorder.submittedAt} ${shown.map(({ id }) => id).join()}`}
          rows={rows}
          disabled={offline || reorder.isPending}
          onDrop={(from, to) => move(shown[from], to)}
          onHandleTap={index => setMovingId(shown[index]?.id)}
        />
      </Group>
      <Problem
        message={reorder.error && describeFailure(reorder.error, 'The order was not saved.')}
      />
      {moving && (
        <Question
          title={`When should ${moving.name} be called?`}
          body="The others keep their order."
          onCancel={() => setMovingId(undefined)}
        >
          <Group role="radiogroup">
            {shown.map((contact, index) => (
              <ChoiceRow
                key={contact.id}
                title={`Call ${PLACES[index]}`}
                chosen={contact === moving}
                disabled={offline}
                onPress={() => move(moving, index)}
              />
            ))}
          </Group>
        </Question>
      )}
    </>
  );
}

const styles = StyleSheet.create({ contact: { flex: 1 }, line: { flexDirection: 'row' } });

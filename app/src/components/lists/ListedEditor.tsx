import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useLeave } from '../../hooks/useLeave';
import { useQuestion } from '../../hooks/useQuestion';
import type { Listed, ListPart } from '../../services/queries/number-lists';
import { Button } from '../ui/Button';
import { Question } from '../ui/Question';
import { Screen } from '../ui/Screen';
import { WithWatchPart } from '../watch/WithWatch';
import { ListedForm } from './ListedForm';

interface Props {
  watchId: string;
  part: ListPart;
  /** What one item is called. */
  noun: string;
  query: UseQueryResult<Listed[]>;
  /** Without it, an item is added. */
  id?: string;
  deletion: UseMutationResult<void, Error, string>;
  /** What deleting it means. */
  consequence: string;
}

/** The screen that adds, edits or deletes one item of a list. */
export function ListedEditor(props: Props) {
  const { watchId, noun, query, id } = props;
  return (
    <Screen title={`${id ? 'Edit' : 'New'} ${noun}`}>
      <WithWatchPart watchId={watchId} query={query} what={`the ${noun}`}>
        {list => <Controls {...props} found={list.find(item => item.id === id)} />}
      </WithWatchPart>
    </Screen>
  );
}

function Controls({
  watchId,
  part,
  noun,
  deletion,
  consequence,
  found,
}: Props & { found?: Listed }) {
  const { goBack } = useNavigation();
  // As it was on opening, so that what is typed stays if someone else deletes it.
  const [item] = useState(found);
  const [saved, setSaved] = useState(false);
  const question = useQuestion(deletion);
  const finished = saved || deletion.isSuccess;
  useLeave(finished ? goBack : null);

  return (
    <>
      <ListedForm
        watchId={watchId}
        part={part}
        item={item}
        button={{ label: 'Save' }}
        finished={finished}
        onSaved={() => setSaved(true)}
      />
      {item && (
        <Button kind="outline" icon="trash-2" label={`Delete ${noun}`} onPress={question.open} />
      )}
      {item && question.isOpen && !finished && (
        <Question
          {...question.props}
          title={`Delete ${item.name}?`}
          body={consequence}
          confirm="Delete"
          cancel="Keep"
          onConfirm={() => deletion.mutate(item.id)}
        />
      )}
    </>
  );
}

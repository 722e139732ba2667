import {
  FALL_LEVEL_NAMES,
  FALL_LEVELS,
  type FallLevel,
  type FallSensitivity,
  type Watch,
} from '@family-sos/contract';
import { useEffect, useState } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOffline } from '../../hooks/useOffline';
import { useChooseFallLevel } from '../../services/queries/fall-sensitivity';
import { describeFailure } from '../../services/send-command';
import { Button } from '../ui/Button';
import { Group } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { Problem } from '../ui/Problem';
import { Question } from '../ui/Question';
import { ChoiceRow } from '../ui/Row';
import { Words } from '../ui/Words';
import { describeStatus, LEVEL_EXPLANATIONS } from './wording';

const MOST_SENSITIVE_FIRST = [...FALL_LEVELS].reverse();

function LevelBadge({ level, sensitivity }: { level: FallLevel; sensitivity: FallSensitivity }) {
  if (sensitivity.status === 'pending' && level === sensitivity.requested) {
    return <Chip icon="clock" tone="waiting" text="Pending" />;
  }
  if (level !== sensitivity.confirmed) return null;
  if (level === 'off') return <Chip icon="check" tone="neutral" text="Confirmed" />;
  return <Chip icon="check" tone="good" text="On watch" />;
}

/** What the watch holds, what was asked for, and the owner's ways to change it. */
export function FallControls({
  watch,
  sensitivity,
}: {
  watch: Watch;
  sensitivity: FallSensitivity;
}) {
  const { requested, pendingReason, suggestion } = sensitivity;
  const offline = useOffline();
  const choice = useChooseFallLevel(watch.id);
  const [askingOff, setAskingOff] = useState(false);
  const status = describeStatus(sensitivity, watch);
  useAnnouncement(`${status.title}. ${status.body}`);

  const owner = watch.role === 'owner';
  const locked = !owner || offline || choice.isPending;
  const saving = choice.isPending ? choice.variables : undefined;
  // A choice whose answer was lost may have been saved all the same.
  const failed = choice.isError && (choice.variables !== requested || pendingReason === 'no_reply');

  const { isError, reset } = choice;
  useEffect(() => {
    if (isError && !failed) reset();
  }, [failed, isError, reset]);

  function choose(level: FallLevel) {
    if (level === 'off' && requested !== 'off') setAskingOff(true);
    else choice.mutate(level);
  }

  return (
    <>
      <Notice {...status}>
        {owner && pendingReason === 'no_reply' && (
          <Button
            kind="outline"
            icon="refresh-cw"
            label="Try again"
            disabled={locked}
            onPress={() => choose(requested)}
          />
        )}
      </Notice>
      {failed && (
        <Problem
          message={describeFailure(
            choice.error,
            `${FALL_LEVEL_NAMES[choice.variables]} was not saved.`,
          )}
        />
      )}
      {(!owner || offline) && (
        <Words variant="smallLabel" ink="secondary">
          {owner
            ? 'You are offline, so the level cannot be changed.'
            : 'Only an owner can change the level.'}
        </Words>
      )}
      <Group
        role="radiogroup"
        heading="Sensitivity"
        footnote="No level catches every fall. A slow slide may be missed."
      >
        {MOST_SENSITIVE_FIRST.map(level => (
          <ChoiceRow
            key={level}
            title={FALL_LEVEL_NAMES[level]}
            detail={LEVEL_EXPLANATIONS[level]}
            badge={<LevelBadge level={level} sensitivity={sensitivity} />}
            chosen={level === requested}
            busy={level === saving}
            disabled={locked}
            onPress={() => choose(level)}
          />
        ))}
      </Group>
      {suggestion && (
        <Notice
          tone="info"
          icon="info"
          title={`${FALL_LEVEL_NAMES[suggestion.level]} may suit better`}
          body={`There were ${suggestion.falseAlarms} false alarms in the last 7 days. A lower level raises fewer, but can miss softer falls.`}
        >
          {owner && (
            <Button
              kind="outline"
              label={`Choose ${FALL_LEVEL_NAMES[suggestion.level]}`}
              disabled={locked}
              onPress={() => choose(suggestion.level)}
            />
          )}
        </Notice>
      )}
      {askingOff && (
        <Question
          title="Turn off fall detection?"
          body={`Nobody will be alerted if ${watch.wearerName} falls. SOS still works. The rest of the family is told that you turned it off.`}
          confirm="Turn off"
          cancel="Keep it on"
          disabled={locked}
          onConfirm={() => {
            setAskingOff(false);
            choice.mutate('off');
          }}
          onCancel={() => setAskingOff(false)}
        />
      )}
    </>
  );
}

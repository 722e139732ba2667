import { cityOfZone, MINUTE, type TimeZoneChoice } from '@family-sos/contract';
import { use, useRef, useState } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useTimeZoneSearch } from '../../services/queries/time-zones';
import { SPACE } from '../../styles/tokens';
import { readTimeZone } from '../../utils/form-rules';
import { timeOfDayIn } from '../../utils/time';
import { dotted } from '../../utils/words';
import { LabelledInput, useRuledInput } from '../forms/Field';
import { Group } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Row } from '../ui/Row';
import { ScrollToTop } from '../ui/scroll-to-top';
import { Words } from '../ui/Words';

const timeAt = ({ utcOffsetMinutes }: TimeZoneChoice, now: number) =>
  timeOfDayIn('UTC', now + utcOffsetMinutes * MINUTE);

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  onEnter(): void;
}

/** Typing searches. Only a tap on a place sets the zone, so one is never guessed from a name. */
export function TimeZoneField<Values extends FieldValues>({
  control,
  name,
  onEnter,
}: Props<Values>) {
  const now = useNow();
  const { input, ...state } = useRuledInput({ control, name, rule: readTimeZone });
  const { value: timeZone, onChangeText: setTimeZone } = input;
  const [text, setText] = useState(() => cityOfZone(timeZone));
  const [chosen, setChosen] = useState<TimeZoneChoice>();
  const time = timeZone && (chosen ? timeAt(chosen, now) : timeOfDayIn(timeZone, now));
  const isChoosing = !timeZone && !!text.trim();
  const scrollToTop = use(ScrollToTop);
  const frame = useRef<View>(null);

  // The field is the last of its form, so its choices would otherwise lie under the keyboard.
  function keepChoicesInSight() {
    if (isChoosing && frame.current) scrollToTop(frame.current);
  }

  function search(typed: string) {
    setText(typed);
    setTimeZone('');
  }

  function choose(choice: TimeZoneChoice) {
    setText(`${choice.city}, ${choice.region}`);
    setChosen(choice);
    setTimeZone(choice.timeZone);
  }

  return (
    <View ref={frame} style={styles.frame} onLayout={keepChoicesInSight}>
      <LabelledInput
        {...state}
        input={{ ...input, value: text, onChangeText: search }}
        label="Time zone"
        hint={
          time
            ? `It is ${time} there now. Texts, calls and History use this time.`
            : 'Type a city or a country, then choose from the list.'
        }
        keyboard="search"
        onEnter={onEnter}
        last
      />
      {isChoosing && <Choices search={text.trim()} onChoose={choose} />}
    </View>
  );
}

function Choices({ search, onChoose }: { search: string; onChoose(choice: TimeZoneChoice): void }) {
  const now = useNow();
  return (
    <Loaded query={useTimeZoneSearch(search)} what="the places">
      {choices =>
        choices.length === 0 ? (
          <Words ink="secondary">No place found. Try a larger city nearby, or the country.</Words>
        ) : (
          <Group>
            {choices.map((choice, index) => (
              <Row
                key={index}
                icon="clock"
                solid="slate"
                title={choice.city}
                detail={dotted(choice.region, timeAt(choice, now))}
                onPress={() => onChoose(choice)}
              />
            ))}
          </Group>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({ frame: { gap: SPACE.l } });

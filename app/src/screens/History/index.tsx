import { HISTORY_DAYS, type Watch } from '@family-sos/contract';
import { useState } from 'react';
import { DayOfPositions } from '../../components/history/DayOfPositions';
import { dayName, DayPicker } from '../../components/history/DayPicker';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { LapsedPlanBanner } from '../../components/watch/LapsedPlanBanner';
import { WithWatch } from '../../components/watch/WithWatch';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { useDayOfPositions } from '../../services/queries/history';
import { lastDays } from '../../utils/time';

function Week({ watch: { id, timeZone } }: { watch: Watch }) {
  const days = lastDays(HISTORY_DAYS, useNow(), timeZone);
  const [today = ''] = days;
  const [picked, pick] = useState(today);
  const day = days.includes(picked) ? picked : today;
  const query = useDayOfPositions(id, day, timeZone);
  return (
    <>
      <DayPicker days={days} chosen={day} onChoose={pick} />
      <Loaded key={day} query={query} what="this day">
        {({ positions }) => (
          <DayOfPositions name={dayName(day, days)} positions={positions} timeZone={timeZone} />
        )}
      </Loaded>
    </>
  );
}

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  return (
    <Screen title="History" scrolls={false}>
      <WithWatch watchId={route.params.watchId}>
        {watch =>
          watch.planStatus === 'active' ? (
            <Week watch={watch} />
          ) : (
            <LapsedPlanBanner watch={watch} />
          )
        }
      </WithWatch>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { Text } from '../../components/ui';
import { formatDelta, formatLapTime, joinFacts } from '../../helpers/format';
import { toneOfDelta } from '../charts/readings';
import { LapCard } from './LapCard';
import { ReferenceCard, type ReferencePicker } from './reference/ReferenceCard';
import type { Bench } from './useWorkbench';

interface Props {
  bench: Bench;
  picker: ReferencePicker;
}

/** The reference and the laps. Tapping a lap makes it the one that the map and the table show. */
export function LapCards({ bench, picker }: Props): ReactElement {
  const { traces, focus, setFocusId, rival } = bench;
  const laps = traces.filter(({ isReference }) => !isReference);

  return (
    <>
      <ReferenceCard bench={bench} picker={picker} />
      {laps.map((trace) => {
        const time = formatLapTime(trace.lap.lapTimeMs);
        const gapMs = rival && trace.lap.lapTimeMs - rival.lap.lapTimeMs;
        return (
          <LapCard
            key={trace.id}
            title={trace.name}
            spokenLabel={joinFacts(trace.name, time, gapMs !== null && formatDelta(gapMs))}
            trace={trace}
            isChosen={trace === focus}
            onPress={() => setFocusId(trace.id)}
          >
            <Text medium tabular>
              {time}
            </Text>
            {gapMs !== null && (
              <Text variant="caption" medium tabular color={toneOfDelta(gapMs)}>
                {formatDelta(gapMs)}
              </Text>
            )}
          </LapCard>
        );
      })}
    </>
  );
}

import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { LiveText } from '../../charts/LiveText';
import type { Bench } from '../useWorkbench';
import { ReplayBar } from './ReplayBar';

const SPEEDS = [1, 2, 4, 0.25, 0.5];

/** Replays the part of the lap in view. The whole lap runs until the last kart is over the line. */
export function LapReplay({ bench }: { bench: Bench }): ReactElement {
  const { traces, focus, zoom, clockMs } = bench;
  const { metre } = bench.cursor;
  const { fromM, toM } = zoom.span;
  const finishers = zoom.isWholeLap ? traces : [focus];
  const time = useDerivedValue(() => `${(clockMs.get() / 1000).toFixed(1)} s`);
  const distance = useDerivedValue(() => `${Math.round(metre.get())} m`);

  return (
    <ReplayBar
      clockMs={clockMs}
      fromMs={focus.lap.elapsedMs[fromM]}
      toMs={Math.max(...finishers.map(({ lap }) => lap.elapsedMs[toM]))}
      speeds={SPEEDS}
    >
      <LiveText label="Time into the lap" text={time} characters={6} />
      <LiveText label="Distance into the lap" text={distance} characters={6} />
    </ReplayBar>
  );
}

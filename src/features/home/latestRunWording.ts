import { formatDayAndClock, formatLapTime, joinFacts } from '../../helpers/format';
import type { LatestRun } from '../../services/sessions/latestRun';
import type { Surface } from '../../services/sessions/surface';

const BEST_NAMES: Record<Surface, string> = {
  dry: 'personal best',
  damp: 'best in the damp',
  wet: 'best in the wet',
};

interface Standing {
  text: string;
  isNewBest: boolean;
}

interface LatestRunWording {
  when: string;
  time: string;
  /** How the lap stands against the driver's earlier ones there. Null on a first visit. */
  standing: Standing | null;
}

function standingOf({ gapToBestMs, surface }: LatestRun): Standing | null {
  if (gapToBestMs === null) return null;
  const best = BEST_NAMES[surface];
  const gap = `${(Math.abs(gapToBestMs) / 1000).toFixed(3)} s`;
  if (gapToBestMs < 0) return { text: `New ${best} by ${gap}`, isNewBest: true };
  return { text: gapToBestMs === 0 ? `Equals ${best}` : `${gap} off ${best}`, isNewBest: false };
}

export function latestRunWording(run: LatestRun): LatestRunWording {
  return {
    when: joinFacts('Latest run', formatDayAndClock(run.session.startedAt)),
    time: run.bestLap ? formatLapTime(run.bestLap.timeMs) : 'No valid lap',
    standing: standingOf(run),
  };
}

import type { Course } from '../../../../domain/records/circuit';
import type { Option } from '../../../components/ui';
import { joinFacts } from '../../../helpers/format';
import { cornerMetres } from '../../../telemetry/layouts/course';
import { resampleLoop } from '../../../telemetry/layouts/metrePath';
import { directionOf } from '../circuitFacts';

/** Where the line is, in words for whoever can't see the map. */
export function lineSummary({ path, corners }: Course): string {
  const toFirstM = cornerMetres(resampleLoop(path), corners.slice(0, 1)).at(0);
  return joinFacts(directionOf(path), toFirstM !== undefined && `${toFirstM} m to turn 1`);
}

export function cornerOptions({ path, corners }: Course): Option<number>[] {
  const metres = cornerMetres(resampleLoop(path), corners);
  return corners.map(({ n }, index) => ({
    value: n,
    label: `Turn ${n}`,
    detail: `${metres[index]} m after the line`,
  }));
}

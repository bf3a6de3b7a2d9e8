import type { Layout } from '../../../domain/records/circuit';
import { isClockwise } from '../../telemetry/layouts/direction';
import type { Records } from '../records/records';
import { layoutsAt } from './layouts';

function description({ lengthM, path }: Layout): string {
  return `${lengthM} m ${isClockwise(path) ? 'clockwise' : 'anticlockwise'}`;
}

/** The team's name for a layout, or else one like "1213 m clockwise". */
export function layoutName(records: Records, layout: Layout): string {
  if (layout.name) return layout.name;

  const name = description(layout);
  const namesakes = layoutsAt(records, layout.circuitId).filter(
    (other) => !other.name && description(other) === name,
  );
  const place = namesakes.findIndex(({ id }) => id === layout.id) + 1;
  return place > 1 ? `${name} (${place})` : name;
}

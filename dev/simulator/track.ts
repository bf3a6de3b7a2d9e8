import type { Loop } from '../../domain/records/circuit';
import { bundledCircuit } from '../../src/circuits/bundledCircuits';
import { courseFromOutline } from '../../src/telemetry/layouts/course';
import { smoothRound } from '../../src/telemetry/layouts/curvature';
import { resampleLoop, type MetrePath } from '../../src/telemetry/layouts/metrePath';

/** Circuito Internazionale 7 Laghi, at Castelletto in Lombardy. */
export const SIMULATED_CIRCUIT_ID = 'osm-way-80905675';

/** A driver rounds off an outline's vertices over about twice this distance. */
const ROUNDING_REACH_M = 4;

/** The simulated circuit from its start line, in the driving direction. */
export function simulatedLoop(): Loop {
  const shape = bundledCircuit(SIMULATED_CIRCUIT_ID)?.shape();
  if (!shape?.startLine) throw new Error(`${SIMULATED_CIRCUIT_ID} has no bundled start line.`);
  return courseFromOutline(shape.outline, shape.startLine).path;
}

function roundedOff(values: Float64Array): Float64Array {
  return smoothRound(smoothRound(values, ROUNDING_REACH_M), ROUNDING_REACH_M);
}

/** The usual line round a loop. In either direction, it starts at the loop's first point. */
export function racingLine(loop: Loop, reversed: boolean): MetrePath {
  const path = resampleLoop(reversed ? [loop[0], ...loop.slice(1).reverse()] : loop);
  return { ...path, x: roundedOff(path.x), y: roundedOff(path.y) };
}

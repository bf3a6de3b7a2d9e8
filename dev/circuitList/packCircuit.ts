import { isDeepStrictEqual } from 'node:util';
import { encode } from '@googlemaps/polyline-codec';
import type { Loop, StartLine } from '../../domain/records/circuit';
import type { PackedCircuit, PackedShape } from '../../src/circuits/packedCircuit';
import { findCornerMetres } from '../../src/telemetry/corners/findCorners';
import { RADIANS_PER_DEGREE } from '../../src/telemetry/geo';
import { numberCorners } from '../../src/telemetry/layouts/course';
import {
  lineAt,
  metreOfLine,
  nearestMetre,
  resampleLoop,
} from '../../src/telemetry/layouts/metrePath';
import type { CircuitFacts } from './facts';

function withoutRepeatedEnd(outline: Loop): Loop {
  return isDeepStrictEqual(outline[0], outline.at(-1)) ? outline.slice(0, -1) : outline;
}

/** A start line's heading shows which way an outline is driven. */
function inDirectionOf(line: StartLine, loop: Loop): Loop {
  const path = resampleLoop(loop);
  const { heading } = lineAt(path, nearestMetre(path, line));
  return Math.cos((heading - line.heading) * RADIANS_PER_DEGREE) > 0 ? loop : loop.toReversed();
}

function packShape({ outline, directionKnown, startLine }: CircuitFacts): PackedShape | null {
  if (!outline) return null;
  const mapped = withoutRepeatedEnd(outline);
  const loop = startLine && !directionKnown ? inDirectionOf(startLine, mapped) : mapped;
  const path = resampleLoop(loop);
  const startM = startLine ? metreOfLine(path, startLine) : 0;
  const corners = numberCorners(path, findCornerMetres(path), startM);
  return {
    outline: encode(loop),
    corners: encode(corners.map(({ lat, lon }) => [lat, lon])),
    directionKnown: directionKnown || startLine !== null,
    startLine,
  };
}

export function packCircuit(facts: CircuitFacts): PackedCircuit {
  const { osmId, name, country, region, centre, lengthM } = facts;
  const id = `osm-${osmId.replace('/', '-')}`;
  return { id, name, country, region, centre, lengthM, shape: packShape(facts) };
}

import { extent, max, range } from 'd3-array';
import { scaleLinear, scaleQuantize, scaleThreshold } from 'd3-scale';
import type { ComparedLap, Span } from '../../../telemetry/comparison/comparison';
import type { Theme } from '../../../theme/ThemeProvider';

export type Colouring = 'time' | 'speed' | 'lines';

/** Gain and loss are taken over twice this distance, which evens out GPS noise. */
const RATE_REACH_M = 12;

/** Below this a lap counts as level with the reference: 30 ms in 100 m. */
const LEVEL_MS_PER_M = 0.3;

/** A much slower lap loses everywhere, so losses from this share of its worst stand out. */
const HEAVY_SHARE = 0.5;

const SPEED_SHADES = 10;

interface Shade {
  color: string;
  thickness: number;
}

interface ShadedSpans extends Shade {
  spans: Span[];
}

type Palette = Pick<Theme, 'colors' | 'traces'>;

/** A loss is drawn thicker than any gain, so the two differ in more than colour. */
export function timeShades({
  colors,
}: Palette): Record<'gain' | 'level' | 'loss' | 'heavyLoss', Shade> {
  return {
    gain: { color: colors.gain, thickness: 2.5 },
    level: { color: colors.soft, thickness: 1.5 },
    loss: { color: colors.loss, thickness: 3.5 },
    heavyLoss: { color: colors.loss, thickness: 7 },
  };
}

/** From slow to fast. */
export function speedShades({ colors, traces }: Palette): Shade[] {
  const [, orange, teal] = traces;
  const colorAt = scaleLinear([0, 1 / 3, 2 / 3, 1], [colors.loss, orange, teal, colors.accent]);
  const thicknessAt = scaleLinear([0, 1], [5, 2.5]);
  return range(SPEED_SHADES)
    .map((step) => step / (SPEED_SHADES - 1))
    .map((share) => ({ color: colorAt(share), thickness: thicknessAt(share) }));
}

export function speedRangeKmh({ speedKmh }: ComparedLap): [number, number] {
  const [slowest = 0, fastest = 0] = extent(speedKmh);
  return [slowest, fastest];
}

function spansByShade(
  shades: Shade[],
  lengthM: number,
  shadeAt: (metre: number) => number,
): ShadedSpans[] {
  const shaded = shades.map((shade): ShadedSpans => ({ ...shade, spans: [] }));
  for (let metre = 0; metre < lengthM; metre++) {
    const { spans } = shaded[shadeAt(metre)];
    const last = spans.at(-1);
    if (last?.toM === metre) last.toM = metre + 1;
    else spans.push({ fromM: metre, toM: metre + 1 });
  }
  return shaded;
}

/** Where the lap gains, is level, loses and loses most, in that order. */
export function shadeByTime({ deltaMs }: ComparedLap, palette: Palette): ShadedSpans[] {
  const { gain, level, loss, heavyLoss } = timeShades(palette);
  const lengthM = deltaMs.length - 1;
  const lossMsPerM = deltaMs.map((_, metre) => {
    const fromM = Math.max(0, metre - RATE_REACH_M);
    const toM = Math.min(lengthM, metre + RATE_REACH_M);
    return (deltaMs[toM] - deltaMs[fromM]) / (toM - fromM);
  });
  const heavyMsPerM = Math.max(LEVEL_MS_PER_M, HEAVY_SHARE * (max(lossMsPerM) ?? 0));
  const shadeOf = scaleThreshold([-LEVEL_MS_PER_M, LEVEL_MS_PER_M, heavyMsPerM], range(4));
  return spansByShade([gain, level, loss, heavyLoss], lengthM, (metre) =>
    shadeOf(lossMsPerM[metre]),
  );
}

export function shadeBySpeed(lap: ComparedLap, palette: Palette): ShadedSpans[] {
  const { speedKmh } = lap;
  const shadeOf = scaleQuantize(speedRangeKmh(lap), range(SPEED_SHADES));
  return spansByShade(speedShades(palette), speedKmh.length - 1, (metre) =>
    shadeOf(speedKmh[metre]),
  );
}

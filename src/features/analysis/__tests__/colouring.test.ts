import { aLap } from '../../../../test/builders';
import { lightColors, lightTraces } from '../../../theme/tokens';
import { shadeBySpeed, shadeByTime } from '../lapMap/colouring';
import { tracesOf } from '../traces';

const palette = { colors: lightColors, traces: lightTraces };
const byMetre = (valueAt) => Float64Array.from({ length: 1001 }, (_, metre) => valueAt(metre));
const ramp = (metre, fromM) => Math.min(Math.max(metre - fromM, 0), 100);
const shadeAt = (shaded, metre) =>
  shaded.find(({ spans }) => spans.some(({ fromM, toM }) => fromM <= metre && metre < toM));

it('colours where time is gained and lost, not where the lap is behind', () => {
  const deltaMs = byMetre((metre) => 4 * ramp(metre, 200) - ramp(metre, 700));

  const shaded = shadeByTime({ deltaMs }, palette);

  expect([250, 500, 750].map((metre) => shadeAt(shaded, metre).color)).toEqual([
    lightColors.loss,
    lightColors.soft,
    lightColors.gain,
  ]);
});

it('makes the worst place stand out in a lap that loses everywhere', () => {
  const shaded = shadeByTime(
    { deltaMs: byMetre((metre) => metre + 4 * ramp(metre, 200)) },
    palette,
  );

  expect(shadeAt(shaded, 250).thickness).toBeGreaterThan(shadeAt(shaded, 500).thickness);
});

it('runs the speed colours from the lap’s slowest to its fastest', () => {
  const shaded = shadeBySpeed({ speedKmh: byMetre((metre) => 50 + metre / 20) }, palette);

  expect([shadeAt(shaded, 0), shadeAt(shaded, 999)]).toEqual([shaded.at(0), shaded.at(-1)]);
});

it.each(['shortName', 'color', 'dash'])('tells four laps and a reference apart by %s', (mark) => {
  const [reference, ...laps] = [1, 1, 2, 3, 4].map((number) => ({ lap: aLap({ number }) }));

  const traces = tracesOf({ reference, laps }, palette);

  expect(new Set(traces.map((trace) => String(trace[mark]))).size).toBe(5);
});

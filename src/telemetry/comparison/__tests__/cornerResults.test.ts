import { scaleLinear } from 'd3-scale';
import { CHANNELS } from '../../channels';
import { brakingZonesOf } from '../brakingZones';
import { cornerResultsOf } from '../cornerResults';

const METRES = Float64Array.from({ length: 301 }, (_, metre) => metre);
const STRETCH = { n: 1, fromM: 0, toM: 300, pointM: 150, straightM: 190 };

/** Values by the metre, on straight lines through `{ metre: value }`. */
function through(points) {
  const valueAt = scaleLinear(Object.keys(points).map(Number), Object.values(points)).clamp(true);
  return METRES.map((metre) => valueAt(metre));
}

const HAIRPIN_KMH = { 0: 80, 100: 100, 145: 50, 300: 95 };
const HARD_BRAKING_G = { 104: 0, 105: -0.8, 140: -0.8, 141: 0 };

function lapOf({ speed = HAIRPIN_KMH, lonG = { 0: 0, 300: 0 }, ...sensors }) {
  const channels = Object.entries(sensors).map(([key, points]) => ({
    ...CHANNELS[key],
    values: through(points),
  }));
  const lap = {
    speedKmh: through(speed),
    lonG: through(lonG),
    elapsedMs: METRES,
    deltaMs: METRES,
    rows: METRES,
    samples: { channels },
  };
  return { ...lap, brakingZones: brakingZonesOf(lap) };
}

const cornerOf = (traces) => cornerResultsOf(lapOf(traces), [STRETCH])[0];

describe('the apex', () => {
  it('is the slowest place within 60 m of the corner point', () => {
    const speed = { 0: 30, 80: 100, 145: 50, 300: 95 };

    expect(cornerOf({ speed })).toMatchObject({ apexM: 145, apexKmh: 50 });
  });

  it('is not shared by two corners whose slowest place is the same', () => {
    const stretches = [
      { n: 1, fromM: 0, toM: 145, pointM: 130, straightM: 145 },
      { n: 2, fromM: 145, toM: 300, pointM: 160, straightM: 190 },
    ];

    expect(cornerResultsOf(lapOf({}), stretches)).toMatchObject([{ apexM: 144 }, { apexM: 145 }]);
  });
});

describe('the entry', () => {
  it('starts where lonG falls below −0.3 g', () => {
    expect(cornerOf({ lonG: HARD_BRAKING_G })).toMatchObject({ approach: 'brake', entryM: 105 });
  });

  it('starts where a brake channel shows the pedal pressed', () => {
    const brake = { 101: 2, 102: 30, 140: 30, 141: 2 };

    expect(cornerOf({ lonG: HARD_BRAKING_G, brake })).toMatchObject({
      approach: 'brake',
      entryM: 102,
    });
  });

  it('ignores a brake channel that has nothing to do with slowing down', () => {
    const brake = { 200: 0, 201: 0.1, 260: 0.1, 261: 0 };

    expect(cornerOf({ lonG: HARD_BRAKING_G, brake })).toMatchObject({
      approach: 'brake',
      entryM: 105,
    });
  });

  it('is a lift from the speed peak when the driver slows without braking', () => {
    expect(cornerOf({})).toMatchObject({ approach: 'lift', entryM: 100, entryKmh: 100 });
  });

  it('is flat when the kart loses next to no speed', () => {
    expect(cornerOf({ speed: { 0: 90, 150: 88, 300: 95 } }).approach).toBe('flat');
  });

  it('leaves out the slowing for an earlier bend that has no number', () => {
    const speed = { 0: 110, 50: 70, 100: 100, 145: 50, 300: 95 };

    expect(cornerOf({ speed }).entryM).toBe(100);
  });

  it('is not moved by a jolt in the speed on the way to the apex', () => {
    const speed = { ...HAIRPIN_KMH, 134: 58, 135: 53, 136: 58 };

    expect(cornerOf({ speed }).entryM).toBe(100);
  });
});

describe('the exit', () => {
  it('ends at the next straight', () => {
    expect(cornerOf({}).exitM).toBe(190);
  });

  it('ends at full throttle where there is a throttle channel', () => {
    expect(cornerOf({ throttle: { 164: 20, 165: 98 } }).exitM).toBe(165);
  });
});

describe('a braking zone', () => {
  it('carries on across a bump', () => {
    const lonG = { ...HARD_BRAKING_G, 119: -0.8, 120: 0, 122: 0, 123: -0.8 };

    expect(lapOf({ lonG }).brakingZones).toEqual([{ fromM: 105, toM: 140 }]);
  });

  it('takes more than a jolt', () => {
    expect(lapOf({ lonG: { 49: 0, 50: -0.6, 51: 0 } }).brakingZones).toEqual([]);
  });
});

/** Each call gives the next number, from 0 up to 1. */
export type Random = () => number;

/** A linear congruential generator: the same seed always gives the same numbers. */
export function seededRandom(seed: number): Random {
  // Multiplying first sends neighbouring seeds to far-apart states.
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Normally distributed round 0, with a standard deviation of 1. */
export function normal(random: Random): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

/** A smooth wave between -1 and 1 along a lap. It is 0 at both ends, so that laps join up. */
export function lapWave(random: Random, lengthM: number): Float64Array {
  const parts = [3, 7, 13].map((halfWaves) => ({
    halfWaves: halfWaves + Math.floor(random() * halfWaves),
    height: (2 * random() - 1) / 3,
  }));
  return new Float64Array(lengthM).map((_, metre) =>
    parts.reduce(
      (sum, { halfWaves, height }) =>
        sum + height * Math.sin((Math.PI * halfWaves * metre) / lengthM),
      0,
    ),
  );
}

/** An error that wanders, as a receiver's does. It forgets itself over `memory` values. */
export function drift(random: Random, count: number, size: number, memory: number): Float64Array {
  const kept = Math.exp(-1 / memory);
  let error = normal(random);
  return new Float64Array(count).map(() => {
    error = kept * error + Math.sqrt(1 - kept * kept) * normal(random);
    return size * error;
  });
}

import type { AttemptStore } from '../../server/src/attempts/attemptStore';

export function memoryAttempts(): AttemptStore {
  const tallies = new Map<string, { count: number; expiresAt: Date }>();

  return {
    async take({ key, limit, at, expiresAt }) {
      const stored = tallies.get(key);
      const tally = stored && stored.expiresAt > at ? stored : { count: 0, expiresAt };
      if (tally.count >= limit) return false;
      tallies.set(key, { ...tally, count: tally.count + 1 });
      return true;
    },
    async giveBack(key) {
      const tally = tallies.get(key);
      if (tally && tally.count > 0) tally.count -= 1;
    },
    async removeExpired(at) {
      for (const [key, { expiresAt }] of tallies) if (expiresAt <= at) tallies.delete(key);
    },
  };
}

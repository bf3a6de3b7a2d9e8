import type { Dependencies } from '../dependencies';
import { Refusal } from '../http/refusal';
import type { Allowance } from './allowances';

const WINDOW_MINUTES = 15;

async function giveBack({ database }: Dependencies, allowances: Allowance[]): Promise<void> {
  for (const { key } of allowances) await database.attempts.giveBack(key);
}

/** Counts one attempt against every allowance, or refuses it and counts it against none. */
export async function countAttempt(
  dependencies: Dependencies,
  allowances: Allowance[],
): Promise<void> {
  const at = dependencies.now();
  const expiresAt = new Date(at.getTime() + WINDOW_MINUTES * 60_000);

  for (const [index, allowance] of allowances.entries()) {
    if (await dependencies.database.attempts.take({ ...allowance, at, expiresAt })) continue;
    await giveBack(dependencies, allowances.slice(0, index));
    throw new Refusal(429, `Too many tries. Wait ${WINDOW_MINUTES} minutes, then try again.`);
  }
}

/**
 * Runs a check that finds nothing for a wrong guess. The guess is counted first and forgiven if it
 * was right, so that guesses sent in parallel gain nothing.
 */
export async function limitGuess<Result>(
  dependencies: Dependencies,
  allowances: Allowance[],
  check: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  await countAttempt(dependencies, allowances);
  const result = await check();
  if (result) await giveBack(dependencies, allowances);
  return result;
}

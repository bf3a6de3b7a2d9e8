import type { Dependencies } from './dependencies';
import { removeUnclaimedFiles } from './files/uploads';

/** Removes what no request would: files that never got a record, and old counts of attempts. */
export async function sweep(dependencies: Dependencies): Promise<void> {
  await removeUnclaimedFiles(dependencies);
  await dependencies.database.attempts.removeExpired(dependencies.now());
}

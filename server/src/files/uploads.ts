import { randomUUID } from 'node:crypto';
import { mayWrite } from '../../../domain/roles';
import type { Dependencies, Stores } from '../dependencies';
import { Refusal } from '../http/refusal';
import { requireRole } from '../teams/access';

// A phone uploads files before their record, and may then stay offline until the next race.
const UNCLAIMED_FILE_LIFE_MS = 30 * 24 * 60 * 60_000;

interface IncomingFile {
  teamId: string;
  id: string;
  content: AsyncIterable<Uint8Array>;
}

async function requireUploader(stores: Stores, teamId: string, userId: string): Promise<void> {
  const role = await requireRole(stores, teamId, userId);
  if (!mayWrite(role, 'fileAsset')) throw new Refusal(403, `A ${role} can’t add files.`);
}

/** Stores the file, unless the team has its id already: a stored file never changes. */
export async function storeUpload(
  { database, files, now }: Dependencies,
  userId: string,
  { teamId, id, content }: IncomingFile,
): Promise<void> {
  await requireUploader(database, teamId, userId);
  const location = { teamId, contentId: randomUUID() };
  const sizeBytes = await files.write(location, content);

  try {
    const isNew = await database.transaction(async (stores) => {
      // An upload can take minutes, in which the team or the member may have gone.
      await stores.teams.lock(teamId);
      await requireUploader(stores, teamId, userId);
      return stores.uploads.add({ ...location, id, sizeBytes, uploadedAt: now(), claimed: false });
    });
    if (!isNew) await files.remove([location]);
  } catch (error) {
    // After any other failure the entry may have been committed, so its bytes must stay.
    if (error instanceof Refusal) await files.remove([location]);
    throw error;
  }
}

export async function removeUnclaimedFiles({ database, files, now }: Dependencies): Promise<void> {
  const uploadedBefore = new Date(now().getTime() - UNCLAIMED_FILE_LIFE_MS);
  await files.remove(await database.uploads.removeUnclaimed(uploadedBefore));
}

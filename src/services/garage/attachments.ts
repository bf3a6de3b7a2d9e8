import { ascending, descending } from 'd3-array';
import type { FileAsset } from '../../../domain/records/fileAsset';
import { validated, type Draft } from '../records/drafts';
import type { Records } from '../records/records';
import type { OutsideFile } from '../services';
import type { TeamData } from '../teams/teamData';

export type FileOwner = Pick<FileAsset, 'ownerType' | 'ownerId'>;

export interface Attachment {
  asset: FileAsset;
  pending: boolean;
}

export interface Attaching {
  owner: FileOwner;
  picked: readonly OutsideFile[];
  /** The owner's own record, where it is saved along with its files. */
  ownerDraft?: Draft;
}

/** Latest first. */
export function attachmentsOf(records: Records, ownerId: string): Attachment[] {
  return [...records.where('fileAsset', 'ownerId', ownerId)]
    .sort((a, b) => descending(a.createdAt, b.createdAt) || ascending(a.name, b.name))
    .map((asset) => ({ asset, pending: records.isPending('fileAsset', asset.id) }));
}

/** Copies the files onto the phone and queues them. If one can't be copied, nothing is saved. */
export async function attachFiles(
  { book, files }: TeamData,
  newId: () => string,
  { owner, picked, ownerDraft }: Attaching,
): Promise<void> {
  const createdAt = new Date().toISOString();
  const assets = picked.map(({ name, mime, size }): FileAsset => {
    return { ...owner, id: newId(), storageKey: newId(), name, mime, size, createdAt };
  });
  const drafts = assets.map((record) => validated({ kind: 'fileAsset', record }));

  try {
    for (const [index, file] of picked.entries()) {
      await files.store(assets[index].storageKey, await file.read());
    }
    // An edit of its own, so that the team doesn't wait for the upload to see it.
    if (ownerDraft) await book.save([ownerDraft]);
    await book.save(drafts);
  } catch (error) {
    await files.remove(assets.map(({ storageKey }) => storageKey));
    throw error;
  }
}

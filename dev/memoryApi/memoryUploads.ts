import type { UploadStore } from '../../server/src/files/fileStores';
import type { MemoryTables } from '../../test/server/memoryTables';

export function memoryUploads({ uploads, memberships }: MemoryTables): UploadStore {
  return {
    async add(upload) {
      const key = `${upload.teamId}/${upload.id}`;
      if (uploads.get(key)) return false;
      uploads.set(key, upload);
      return true;
    },
    async findFor(userId, id) {
      const candidates = memberships
        .list()
        .filter((member) => member.userId === userId)
        .flatMap(({ teamId }) => uploads.get(`${teamId}/${id}`) ?? []);
      return candidates.sort((a, b) => a.uploadedAt.getTime() - b.uploadedAt.getTime()).at(0);
    },
    async claim(teamId, ids) {
      const found = ids.flatMap((id) => uploads.get(`${teamId}/${id}`) ?? []);
      for (const upload of found)
        uploads.set(`${teamId}/${upload.id}`, { ...upload, claimed: true });
      return found.map(({ id }) => id);
    },
    remove: async (teamId, ids) =>
      uploads.removeWhere((upload) => upload.teamId === teamId && ids.includes(upload.id)),
    removeUnclaimed: async (uploadedBefore) =>
      uploads.removeWhere(({ claimed, uploadedAt }) => !claimed && uploadedAt < uploadedBefore),
  };
}

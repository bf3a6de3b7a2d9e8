import type { ApiClient } from './client';

export function uploadFile(
  api: ApiClient,
  file: { teamId: string; storageKey: string; filePath: string },
  onProgress: (fractionSent: number) => void,
): Promise<void> {
  const path = `/files?teamId=${file.teamId}&id=${file.storageKey}`;
  return api.upload({ path, filePath: file.filePath, onProgress });
}

export function downloadFile(api: ApiClient, storageKey: string): Promise<Uint8Array> {
  return api.download(`/files/${storageKey}`);
}

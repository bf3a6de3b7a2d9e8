import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { FileAsset } from '../../../domain/records/fileAsset';
import { queryKeys } from '../../lib/queryKeys';
import {
  attachFiles,
  attachmentsOf,
  type Attachment,
  type FileOwner,
} from '../../services/garage/attachments';
import type { OutsideFile, Sharing } from '../../services/services';
import type { Action } from '../core/action';
import { useServices } from '../core/useServices';
import { useTeamData } from '../core/useTeamData';
import { useNewId } from '../records/useIds';
import { useTeamRecords } from '../records/useRecords';

export type FileSource = 'documents' | 'photos';

export function useAttachments(ownerId: string): UseQueryResult<Attachment[]> {
  return useTeamRecords(useCallback((records) => attachmentsOf(records, ownerId), [ownerId]));
}

export function usePickAttachments(): Action<FileSource, OutsideFile[]> {
  const { picker } = useServices();
  return useMutation({
    mutationFn: (source) =>
      source === 'photos' ? picker.pickPhotos() : picker.pickDocuments({ multiple: true }),
  });
}

/** Queues each file by itself, so that each shows its own progress. */
export function useAttachFiles(owner: FileOwner): Action<OutsideFile[]> {
  const data = useTeamData();
  const newId = useNewId();
  return useMutation({
    async mutationFn(files) {
      for (const file of files) await attachFiles(data, newId, { owner, picked: [file] });
    },
  });
}

/** Fetches the file if need be, and hands it to another app. */
function useHandOff(send: Sharing['shareFile']): Action<FileAsset> {
  const { files } = useTeamData();
  return useMutation({
    mutationFn: async ({ name, mime, storageKey }) =>
      send({ name, mime, bytes: await files.read(storageKey) }),
  });
}

export function useShareAttachment(): Action<FileAsset> {
  return useHandOff(useServices().sharing.shareFile);
}

/** Null on a phone that opens files through its share sheet. */
export function useViewAttachment(): Action<FileAsset> | null {
  const { viewFile, shareFile } = useServices().sharing;
  const viewing = useHandOff(viewFile ?? shareFile);
  return viewFile ? viewing : null;
}

export function usePhotoUri(storageKey: string): UseQueryResult<string> {
  const disk = useServices().files;
  const { files } = useTeamData();
  return useQuery({
    queryKey: queryKeys.photo(storageKey),
    async queryFn() {
      await files.fetch(storageKey);
      return disk.uriOf(files.pathOf(storageKey));
    },
  });
}

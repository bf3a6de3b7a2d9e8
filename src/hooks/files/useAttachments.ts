import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { FileAsset } from '../../../domain/records/fileAsset';
import {
  attachFiles,
  attachmentsOf,
  type Attachment,
  type FileOwner,
} from '../../services/garage/attachments';
import type { OutsideFile } from '../../services/services';
import type { Action } from '../core/action';
import { useServices } from '../core/useServices';
import { useTeamData } from '../core/useTeamData';
import { useNewId } from '../records/useNewId';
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

export function useShareAttachment(): Action<FileAsset> {
  const { sharing } = useServices();
  const { files } = useTeamData();
  return useMutation({
    mutationFn: async ({ name, mime, storageKey }) =>
      sharing.shareFile({ name, mime, bytes: await files.read(storageKey) }),
  });
}

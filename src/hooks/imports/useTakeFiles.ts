import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '../../../domain/files';
import { Failure } from '../../lib/errors';
import { isHandover, MAX_HANDOVER_BYTES } from '../../services/handover/handoverFile';
import type { OutsideFile } from '../../services/services';
import type { Action } from '../core/action';
import { useServices } from '../core/useServices';
import { useTeamData } from '../core/useTeamData';
import { useOpenHandover } from '../sharing/useOpenHandover';
import { useMayWrite } from '../teams/useTeam';

const NOT_ALLOWED_MESSAGE =
  'Only the team’s owner or a mechanic can import a recording. Send the file to one of them.';

/** What has become of a file from outside the app. */
export type TakenFile =
  | { kind: 'recording'; jobId: string }
  | { kind: 'handover'; sessionId: string }
  | { kind: 'refused'; name: string; message: string };

function useTakeFile(): (file: OutsideFile) => Promise<TakenFile> {
  const { imports } = useTeamData();
  const mayImport = useMayWrite('session');
  const openHandover = useOpenHandover();

  async function take({ name, size, read }: OutsideFile): Promise<TakenFile> {
    // A hand-over can be larger than a recording, and only its content may tell which this is.
    if (size > MAX_HANDOVER_BYTES) throw new Failure('invalid', FILE_TOO_LARGE_MESSAGE);
    const bytes = await read();
    if (isHandover({ name, bytes }))
      return { kind: 'handover', sessionId: await openHandover(bytes) };

    if (size > MAX_FILE_BYTES) throw new Failure('invalid', FILE_TOO_LARGE_MESSAGE);
    if (!mayImport) throw new Failure('refused', NOT_ALLOWED_MESSAGE);
    return { kind: 'recording', jobId: await imports.addFile({ name, bytes }) };
  }

  return (file) =>
    take(file).catch((error: unknown) => {
      if (!(error instanceof Failure)) throw error;
      return { kind: 'refused', name: file.name, message: error.message };
    });
}

/** Opens the system's picker, and takes its files one at a time, since each can be 25 MB. */
export function usePickFiles(): Action<void, TakenFile[]> {
  const { picker } = useServices();
  const take = useTakeFile();
  return useMutation({
    async mutationFn() {
      const taken: TakenFile[] = [];
      for (const file of await picker.pickDocuments({ multiple: true }))
        taken.push(await take(file));
      return taken;
    },
  });
}

/** Takes each file that another app opens with Kerbline, the one that launched it included. */
export function useOpenedFiles(onTaken: (file: TakenFile) => void): void {
  const { links } = useServices();
  const { mutate } = useMutation({ mutationFn: useTakeFile(), onSuccess: onTaken });
  const take = useEffectEvent((file: OutsideFile) => mutate(file));
  useEffect(() => links.onFile((file) => take(file)), [links]);
}

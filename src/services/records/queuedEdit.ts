import type { Session } from '../../../domain/records/session';
import type { EditOutcome, Write } from '../../../domain/sync';

/** The server's last word on an edit. */
export type Answer =
  | { outcome: Exclude<EditOutcome, 'waiting'>; cursor: number }
  | { outcome: 'refused'; message: string };

/** An edit on its way to the server. */
export interface QueuedEdit {
  id: string;
  /** By the phone's clock. */
  madeAtMs: number;
  writes: Write[];
  /** The files that must reach the server first, in the order that they are sent. */
  uploads: { storageKey: string; sizeBytes: number }[];
  uploadedCount: number;
  /** One, and one more each time the server has asked for the files again. */
  uploadRounds: number;
  /** An answered edit stays until its result has been pulled, so the screen never flickers. */
  answer: Answer | null;
}

export function needsUpload(edit: QueuedEdit): boolean {
  return edit.answer === null && edit.uploadedCount < edit.uploads.length;
}

/** The session that this edit creates, if it is an import. */
export function importedSessionOf({ writes }: QueuedEdit): Session | undefined {
  for (const write of writes) {
    if (write.action === 'create' && write.kind === 'session') return write.record;
  }
  return undefined;
}

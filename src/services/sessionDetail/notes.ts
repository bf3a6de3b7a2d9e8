import { descending, sort } from 'd3-array';
import type { Lap, Note } from '../../../domain/records/session';
import { mayWrite } from '../../../domain/roles';
import type { Member } from '../../../domain/teams';
import type { Records } from '../records/records';

type Reader = Pick<Member, 'userId' | 'role'>;

export interface ShownNote {
  note: Note;
  /** Missing for a note on the whole session. */
  lap: Lap | undefined;
  isPending: boolean;
  mayChange: boolean;
}

function mayChange({ userId, role }: Reader, note: Note): boolean {
  return mayWrite(role, 'note') && (role === 'owner' || note.authorId === userId);
}

/** A session's notes, newest first. */
export function notesOf(records: Records, sessionId: string, reader: Reader): ShownNote[] {
  const notes = records.where('note', 'sessionId', sessionId);
  return sort(notes, (a, b) => descending(a.createdAt, b.createdAt)).map((note) => ({
    note,
    lap: records.get('lap', note.lapId),
    isPending: records.isPending('note', note.id),
    mayChange: mayChange(reader, note),
  }));
}

import type { Note } from '../../../domain/records/session';
import { Refusal } from '../http/refusal';
import type { EditContext } from './editContext';

/** The stored note, if there is one. Refuses anyone but its author and the team's owner. */
export async function requireOwnNote(
  { stores, scope, author, stamps }: EditContext,
  noteId: string,
): Promise<Note | undefined> {
  if (stamps.stateOf({ kind: 'note', id: noteId }) !== 'live') return undefined;
  const [stored] = await stores.records.get(scope, 'note', [noteId]);
  if (stored?.kind !== 'note') return undefined;
  if (stored.record.authorId === author.id || author.role === 'owner') return stored.record;
  throw new Refusal(403, 'Only its author or the team’s owner can change this note.');
}

async function requireLapOfSession({ stores, scope }: EditContext, note: Note): Promise<void> {
  if (note.lapId === null) return;
  const [lap] = await stores.records.get(scope, 'lap', [note.lapId]);
  if (lap?.kind === 'lap' && lap.record.sessionId === note.sessionId) return;
  throw new Refusal(400, 'That lap belongs to another session.', 'lapId');
}

/** A new note is signed by its sender, whoever it names. A changed one keeps its author. */
export async function signNote(context: EditContext, note: Note): Promise<Note> {
  const stored = await requireOwnNote(context, note.id);
  await requireLapOfSession(context, note);

  const { id, displayName } = context.author;
  if (!stored) return { ...note, authorId: id, authorName: displayName };
  const { authorId, authorName, createdAt } = stored;
  return { ...note, authorId, authorName, createdAt };
}

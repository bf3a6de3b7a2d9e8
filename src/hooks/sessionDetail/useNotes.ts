import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import type { Note } from '../../../domain/records/session';
import { notesOf, type ShownNote } from '../../services/sessionDetail/notes';
import { useUser } from '../account/useAccount';
import type { Action } from '../core/action';
import { useTeamData } from '../core/useTeamData';
import { useNewId } from '../records/useIds';
import { useTeamRecords } from '../records/useRecords';
import { useTeam } from '../teams/useTeam';

export function useNotes(sessionId: string): UseQueryResult<ShownNote[]> {
  const { id: userId } = useUser();
  const { role } = useTeam();
  return useTeamRecords((records) => notesOf(records, sessionId, { userId, role }));
}

/** Changes the given note, which keeps its author and time, or else writes a new one. */
export function useSaveNote(sessionId: string, note?: Note): Action<Pick<Note, 'text' | 'lapId'>> {
  const { book } = useTeamData();
  const user = useUser();
  const newId = useNewId();
  return useMutation({
    mutationFn(content) {
      const signed = note ?? {
        id: newId(),
        sessionId,
        authorId: user.id,
        authorName: user.displayName,
        createdAt: new Date().toISOString(),
      };
      return book.save([{ kind: 'note', record: { ...signed, ...content } }]);
    },
  });
}

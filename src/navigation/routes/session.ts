import type { Note } from '../../../domain/records/session';

export type SessionRoutes = {
  Session: { sessionId: string };
  ConditionsForm: { sessionId: string };
  /** It takes the note itself, so that typed text outlives a team-mate's deleting it. */
  NoteForm: { sessionId: string; note?: Note };
};

import type { User } from '../../domain/accounts';
import type { RecordFiles } from './files/recordFiles';
import type { RecordBook } from './records/recordBook';
import type { Services } from './services';

/** What saving a session to a team takes. */
export interface TeamContext {
  teamId: string;
  user: User;
  services: Services;
  book: RecordBook;
  files: RecordFiles;
  closed: AbortSignal;
  nowMs: () => number;
}

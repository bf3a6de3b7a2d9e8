import type { User } from '../../domain/accounts';
import type { RecordFiles } from './files/recordFiles';
import type { RecordBook } from './records/recordBook';
import type { Services } from './services';

/** What importing, correcting and sharing one of a team's sessions take. */
export interface TeamContext {
  teamId: string;
  user: User;
  services: Services;
  book: RecordBook;
  files: RecordFiles;
  closed: AbortSignal;
  nowMs: () => number;
}

import type { AccountStore, ResetCodeStore, SignInStore } from './accounts/accountStores';
import type { PasswordHasher } from './accounts/passwordHasher';
import type { AttemptStore } from './attempts/attemptStore';
import type { FileStore, UploadStore } from './files/fileStores';
import type { Mailer } from './mail/mailer';
import type { FeedStore, RecordStore } from './records/recordStores';
import type { TeamStore } from './teams/teamStore';

export interface Stores {
  accounts: AccountStore;
  signIns: SignInStore;
  resetCodes: ResetCodeStore;
  attempts: AttemptStore;
  teams: TeamStore;
  records: RecordStore;
  feed: FeedStore;
  uploads: UploadStore;
}

export interface Database extends Stores {
  /** Stores all of the work's writes or, if it throws, none. */
  transaction<Result>(work: (stores: Stores) => Promise<Result>): Promise<Result>;
  /** Every read in the work sees the same instant. */
  snapshot<Result>(work: (stores: Stores) => Promise<Result>): Promise<Result>;
}

/** All that the routes and rules take from outside. */
export interface Dependencies {
  database: Database;
  files: FileStore;
  mailer: Mailer;
  passwords: PasswordHasher;
  tokenSecret: string;
  now: () => Date;
}

import type { User } from '../../../domain/accounts';
import type { Edit, EditOutcome, EditReply } from '../../../domain/sync';
import { signedOut } from '../accounts/signIns';
import type { Dependencies, Stores } from '../dependencies';
import type { FileLocation } from '../files/fileStores';
import { applyWrites } from './applyWrites';
import { authorIn } from './authorize';
import { EditStopped, type EditContext } from './editContext';
import { FileClaims } from './fileClaims';
import type { Origin, Scope } from './recordStores';
import { StampSheet } from './stampSheet';

interface Submission {
  scope: Scope;
  user: User;
  editId: string;
  origin: Origin;
}

interface Settled {
  reply: EditReply;
  freedFiles: FileLocation[];
}

function originOf({ ageMs, senderId }: Edit, receivedAt: Date): Origin {
  // A phone whose clock jumped can claim any age.
  const editedAt = new Date(Math.max(0, receivedAt.getTime() - ageMs));
  return { editedAt, senderId: senderId ?? null };
}

/** Decides an edit's outcome once. A resend gets the first reply, even if the role has changed. */
async function settle(
  stores: Stores,
  { scope, user, editId, origin }: Submission,
  decide: (context: EditContext) => Promise<EditOutcome>,
): Promise<Settled> {
  const cursor = await stores.feed.takeNumber(scope);
  const author = await authorIn(stores, scope, user);
  if (cursor === undefined) throw signedOut();

  const firstReply = await stores.feed.getReply(scope, editId);
  if (firstReply) return { reply: firstReply, freedFiles: [] };

  const stamps = new StampSheet(origin, cursor);
  const files = new FileClaims(stores, scope);
  const reply = { outcome: await decide({ stores, scope, author, stamps, files }), cursor };
  if (reply.outcome !== 'waiting') await stores.feed.putReply(scope, editId, reply);
  return { reply, freedFiles: await files.removeUnheld() };
}

export async function submitEdit(
  { database, files, now }: Dependencies,
  scope: Scope,
  user: User,
  edit: Edit,
): Promise<EditReply> {
  const submission = { scope, user, editId: edit.id, origin: originOf(edit, now()) };

  const { reply, freedFiles } = await database
    .transaction((stores) =>
      settle(stores, submission, (context) => applyWrites(context, edit.writes)),
    )
    .catch((error) => {
      if (!(error instanceof EditStopped)) throw error;
      // The writes are rolled back, so the outcome needs a transaction of its own.
      return database.transaction((stores) =>
        settle(stores, submission, async () => error.outcome),
      );
    });

  await files.remove(freedFiles);
  return reply;
}

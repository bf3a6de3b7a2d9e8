import type { User } from '../../../domain/accounts';
import type { Edit, EditOutcome, EditReply } from '../../../domain/sync';
import type { Database, Dependencies, Stores } from '../dependencies';
import type { FileLocation } from '../files/fileStores';
import { applyWrites } from './applyWrites';
import { notInScope } from './authorize';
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
  const taken = await stores.feed.takeNumber(scope, user.id);
  if (!taken) throw notInScope(scope);
  const { number: cursor, role } = taken;

  // Storing the usual reply first also finds a resend, which saves every edit a query.
  const firstReply = await stores.feed.addReply(scope, editId, { outcome: 'applied', cursor });
  if (firstReply) return { reply: firstReply, freedFiles: [] };

  const author = { ...user, role };
  const stamps = new StampSheet(origin, cursor);
  const files = new FileClaims(stores, scope);
  const reply = { outcome: await decide({ stores, scope, author, stamps, files }), cursor };
  if (reply.outcome !== 'applied') await stores.feed.replaceReply(scope, editId, reply);
  return { reply, freedFiles: await files.removeUnheld() };
}

/** The edit has been rolled back. A final outcome is stored by a transaction of its own. */
async function settleStopped(
  database: Database,
  submission: Submission,
  { outcome }: EditStopped,
): Promise<Settled> {
  if (outcome !== 'waiting')
    return database.transaction((stores) => settle(stores, submission, async () => outcome));

  const cursor = (await database.feed.lastNumber(submission.scope, submission.user.id)) ?? 0;
  return { reply: { outcome, cursor }, freedFiles: [] };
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
      return settleStopped(database, submission, error);
    });

  await files.remove(freedFiles);
  return reply;
}

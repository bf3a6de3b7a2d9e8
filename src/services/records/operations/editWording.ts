import type { RecordKey, RecordKind } from '../../../../domain/records/kinds';
import type { Write } from '../../../../domain/sync';
import { importedSessionOf, type Answer, type QueuedEdit } from '../queuedEdit';

const NOUNS: Record<RecordKind, string> = {
  driver: 'driver',
  vehicle: 'kart',
  engine: 'engine',
  equipment: 'equipment',
  setup: 'setup',
  serviceRecord: 'service record',
  logger: 'logger',
  circuit: 'circuit',
  layout: 'layout',
  session: 'session',
  lap: 'lap',
  lapValidity: 'lap’s validity',
  run: 'run',
  conditions: 'session’s conditions',
  note: 'note',
  fileAsset: 'file',
  preferences: 'settings',
  favorite: 'favourite',
  savedView: 'view',
};

// Enough of a note to write it again from, and little enough for a notice.
const QUOTED_CHARACTERS = 200;

function nameOf(write: Write): string {
  if (write.action === 'remove') return '';
  if (write.kind === 'note') return write.record.text.slice(0, QUOTED_CHARACTERS);
  return 'name' in write.record ? write.record.name : '';
}

function subjectOf(write: Write): string {
  const name = nameOf(write);
  return name ? `the ${NOUNS[write.kind]} “${name}”` : `the ${NOUNS[write.kind]}`;
}

function attemptOf(edit: QueuedEdit): string {
  const session = importedSessionOf(edit);
  if (session) return `import ${session.fileName}`;
  const write = edit.writes.find(({ kind }) => kind === 'session') ?? edit.writes[0];
  return `${write.action === 'remove' ? 'delete' : 'save'} ${subjectOf(write)}`;
}

/** What to tell the user about an edit that didn't take effect. Null when all is as they meant. */
export function noticeFor(edit: QueuedEdit, answer: Answer): string | null {
  const couldNot = `Couldn’t ${attemptOf(edit)}.`;
  if (answer.outcome === 'refused') return `${couldNot} ${answer.message}`;
  if (edit.writes.every(({ action }) => action === 'remove')) return null;
  if (answer.outcome === 'superseded') return `${couldNot} A newer change replaced yours.`;
  if (answer.outcome === 'deleted')
    return `${couldNot} It, or something it belongs to, has been deleted.`;
  return null;
}

export function stillInUseMessage({ kind }: RecordKey, blockedBy: RecordKey[]): string {
  const count = new Set(blockedBy.map(({ id }) => id)).size;
  const users = count === 1 ? 'A session still uses' : `${count} sessions still use`;
  return `${users} this ${NOUNS[kind]}, so it can’t be deleted.`;
}

export function handedOverMessage({ kind }: RecordKey): string {
  return `The ${NOUNS[kind]} came with a hand-over. You can use it once your team-mate’s phone has synced.`;
}

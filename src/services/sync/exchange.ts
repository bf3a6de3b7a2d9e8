import { isFailure } from '../../lib/errors';
import { needsUpload } from '../records/queuedEdit';
import type { SyncedBook } from '../records/syncedBook';
import { sendQueue } from './sendQueue';

/** Resolves with whether anything was new. */
async function pullChanges({ book, calls }: SyncedBook): Promise<boolean> {
  let hasNews = false;
  let hasMore = true;
  while (hasMore) {
    const page = await calls.changesAfter(book.cursor());
    const isServerBehind = page.cursor < book.cursor();
    await (isServerBehind ? book.rewind() : book.takePage(page));
    hasNews ||= page.changes.length > 0;
    hasMore = isServerBehind || page.hasMore;
  }
  await book.settle();
  return hasNews;
}

/** Sends the queue, then reads the server's changes. */
export async function exchange(synced: SyncedBook): Promise<void> {
  try {
    await sendQueue(synced);
  } catch (error) {
    // An edit that the server chokes on must not hide the team's work.
    if (isFailure(error, 'server')) await pullChanges(synced);
    throw error;
  }

  // What has just arrived may be what a held edit was waiting for.
  const hasNews = await pullChanges(synced);
  if (hasNews && !synced.book.queue().every(needsUpload)) await exchange(synced);
}

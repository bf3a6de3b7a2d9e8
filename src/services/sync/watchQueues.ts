import { sum } from 'd3-array';
import { needsUpload } from '../records/queuedEdit';
import type { RecordBook } from '../records/recordBook';
import type { Teams } from '../teams/teams';

interface QueueListener {
  /** Called at once, and whenever the number of unsent edits may have changed. */
  onWaitingCount(count: number): void;
  /** An edit was made, an edit's files have all gone up, or a team was added. */
  onWorkToSync(): void;
}

/** Follows the user's own queue of edits and each team's, also of teams that are joined later. */
export function watchQueues(personal: RecordBook, teams: Teams, listener: QueueListener): void {
  function countWaiting(): void {
    const inTeams = sum(teams.allData(), ({ book }) => book.queue().length);
    listener.onWaitingCount(inTeams + personal.queue().length);
  }

  function watch(book: RecordBook): void {
    book.state.subscribe(({ queue }, before) => {
      countWaiting();
      const isEditAdded = queue.length > before.queue.length;
      const isUploadDone =
        queue.filter(needsUpload).length < before.queue.filter(needsUpload).length;
      if (isEditAdded || isUploadDone) listener.onWorkToSync();
    });
  }

  watch(personal);
  teams.onEachData(({ book }) => watch(book));
  teams.state.subscribe(({ list }, before) => {
    countWaiting();
    if (list && before.list && list.length > before.list.length) listener.onWorkToSync();
  });
  countWaiting();
}

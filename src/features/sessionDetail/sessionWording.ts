import { formatCount, formatDayAndClock, joinFacts } from '../../helpers/format';
import type { SessionDetail } from '../../services/sessionDetail/sessionDetail';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
}

const REMOVING_A_COPY: Question = {
  title: 'Remove this copy?',
  message:
    'The session stays on the phone that it came from. Notes that you wrote still reach the team if that phone syncs before they are 30 days old.',
  confirmLabel: 'Remove from this phone',
};

/** "Junior driver · Today, 09:30" */
export function sessionByline({ driver, session }: SessionDetail): string {
  return joinFacts(driver?.name, formatDayAndClock(session.startedAt));
}

/** "its recording, 8 laps and 2 notes" */
function belongings({ laps, noteCount, fileCount }: SessionDetail): string {
  const counted = Object.entries({ lap: laps.length, note: noteCount, file: fileCount })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const last = counted.pop();
  return [['its recording', ...counted].join(', '), last].filter(Boolean).join(' and ');
}

export function deletionWording(detail: SessionDetail): Question {
  if (detail.isLocalCopy) return REMOVING_A_COPY;
  return {
    title: 'Delete this session?',
    message: `It is deleted for the whole team, with ${belongings(detail)}. Its running time no longer counts towards service.`,
    confirmLabel: 'Delete session',
  };
}

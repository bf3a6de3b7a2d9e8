import { useState, type ReactElement } from 'react';
import { PageTabs } from '../../components/ui';
import { formatDayAndClock, joinFacts } from '../../helpers/format';
import { useDebrief } from '../../hooks/debrief/useDebrief';
import { useLapSelection } from '../../hooks/sessionDetail/useLapSelection';
import type { SessionDetail } from '../../services/sessionDetail/sessionDetail';
import { ShareSessionButton } from '../sharing/ShareSessionButton';
import { Screen } from '../shell/Screen';
import { DetailsPage } from './DetailsPage';
import { LapsPage } from './LapsPage';
import { NotesPage } from './notes/NotesPage';
import { PacePage } from './PacePage';
import { SelectionBar } from './SelectionBar';

type Page = 'laps' | 'pace' | 'notes' | 'details';

export function SessionPages({ detail }: { detail: SessionDetail }): ReactElement {
  const { session, driver, circuitName, noteCount } = detail;
  const [page, setPage] = useState<Page>('laps');
  const selection = useLapSelection();
  const debrief = useDebrief(session);

  return (
    <Screen
      title={driver?.name ?? 'Session'}
      subtitle={joinFacts(formatDayAndClock(session.startedAt), circuitName)}
      actions={<ShareSessionButton sessionId={session.id} />}
      footer={
        page === 'laps' && selection.lapIds.length > 0 && <SelectionBar selection={selection} />
      }
    >
      <PageTabs<Page>
        tab={page}
        onChange={setPage}
        tabs={[
          { value: 'laps', label: 'Laps' },
          { value: 'pace', label: 'Pace' },
          { value: 'notes', label: noteCount > 0 ? `Notes (${noteCount})` : 'Notes' },
          { value: 'details', label: 'Details' },
        ]}
      />
      {page === 'laps' && <LapsPage detail={detail} selection={selection} debrief={debrief} />}
      {page === 'pace' && <PacePage detail={detail} debrief={debrief} />}
      {page === 'notes' && <NotesPage sessionId={session.id} />}
      {page === 'details' && <DetailsPage detail={detail} />}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListBody, Prompt } from '../../components/ui';
import { useFilteredSessions, type TeamSessions } from '../../hooks/sessions/useSessionList';
import { usePullToRefresh } from '../../hooks/sync/useSync';
import { UnfinishedImports } from '../import/UnfinishedImports';
import { FilterBar } from './FilterBar';
import { FilterSummary } from './FilterSummary';
import { filterName } from './filterWording';
import { ListedSessionCard } from './ListedSessionCard';
import { NoSessions } from './NoSessions';

export function SessionList({ sessions, choices }: TeamSessions): ReactElement {
  const refresh = usePullToRefresh();
  const { listed, filter, setFilter } = useFilteredSessions({ sessions, choices });
  const hasSessions = sessions.length > 0;
  const name = filterName(filter, choices);

  return (
    <>
      {hasSessions && <FilterBar choices={choices} filter={filter} onChange={setFilter} />}
      <ListBody
        // Another filter starts again from the top.
        key={name}
        items={listed}
        keyOf={({ session }) => session.id}
        renderItem={(item) => <ListedSessionCard {...item} />}
        header={
          <View>
            {hasSessions && name !== '' && (
              <FilterSummary
                name={name}
                matchCount={listed.length}
                sessionCount={sessions.length}
                onClear={() => setFilter({})}
              />
            )}
            <UnfinishedImports />
          </View>
        }
        empty={hasSessions ? <NoMatch /> : <NoSessions />}
        refresh={refresh}
      />
    </>
  );
}

function NoMatch(): ReactElement {
  return (
    <Prompt
      icon="funnel-outline"
      title="No sessions match"
      message="Change a filter, or clear them all."
    />
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ListBody, Prompt, Text } from '../../components/ui';
import { formatCount } from '../../helpers/format';
import { useFilteredSessions, type TeamSessions } from '../../hooks/sessions/useSessionList';
import { usePullToRefresh } from '../../hooks/sync/usePullToRefresh';
import { size, space } from '../../theme/tokens';
import { UnfinishedImports } from '../import/UnfinishedImports';
import { FilterBar } from './FilterBar';
import { ListedSessionCard } from './ListedSessionCard';
import { NoSessions } from './NoSessions';

export function SessionList({ sessions, choices }: TeamSessions): ReactElement {
  const refresh = usePullToRefresh();
  const { listed, filter, setFilter } = useFilteredSessions({ sessions, choices });
  const hasSessions = sessions.length > 0;
  const isFiltered = hasSessions && Object.values(filter).some(Boolean);

  return (
    <>
      {hasSessions && <FilterBar choices={choices} filter={filter} onChange={setFilter} />}
      {isFiltered && (
        <View style={styles.tally}>
          <Text variant="label" color="soft" aria-live="polite" style={styles.count}>
            {listed.length} of {formatCount(sessions.length, 'session')}
          </Text>
          <Button variant="plain" label="Clear filters" onPress={() => setFilter({})} />
        </View>
      )}
      <ListBody
        // Another filter starts again from the top.
        key={JSON.stringify(filter)}
        items={listed}
        keyOf={({ session }) => session.id}
        renderItem={(item) => <ListedSessionCard {...item} />}
        header={<UnfinishedImports />}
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

const styles = StyleSheet.create({
  tally: {
    width: '100%',
    maxWidth: size.readableWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.xs,
  },
  count: { flex: 1 },
});

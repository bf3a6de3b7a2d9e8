import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { useLatestRun } from '../../hooks/sessions/useLatestSessions';
import { useLinkedDriver } from '../../hooks/sessions/useLinkedDriver';
import { useMayWrite } from '../../hooks/teams/useTeam';
import { space } from '../../theme/tokens';
import { ImportButton } from './ImportButton';
import { LatestRunPanel } from './LatestRunPanel';
import { TeamButton } from './TeamButton';

/** Before the team's first sync it has no run: the blocks below show why. */
export function HomeHeader(): ReactElement {
  const driver = useLinkedDriver();
  const { data: run } = useLatestRun(driver?.id);
  const mayImport = useMayWrite('session');
  return (
    <>
      <TeamButton />
      <View style={styles.body}>
        {run && <LatestRunPanel run={run} />}
        {run === null && (
          <View>
            <Text variant="display" color="onHeader">
              No laps yet
            </Text>
            <Text variant="label" color="softOnHeader">
              {driver?.name ?? 'The team'}’s latest run will show here.
            </Text>
          </View>
        )}
        {mayImport && <ImportButton />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.gutter },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Setup } from '../../../domain/records/setup';
import { Button, ListBody, Prompt, QueryView, Text } from '../../components/ui';
import { joinFacts } from '../../helpers/format';
import { useSetupHistory } from '../../hooks/garage/useSetups';
import { usePullToRefresh } from '../../hooks/sync/useSync';
import { useMayWrite } from '../../hooks/teams/useTeam';
import { space } from '../../theme/tokens';
import { SetupFacts } from './SetupFacts';
import { versionByline, versionName } from './setupWording';
import { VersionCard } from './VersionCard';

/** The current setup, and under it the history. */
export function KartSetups({ vehicleId }: { vehicleId: string }): ReactElement {
  const navigation = useNavigation();
  const query = useSetupHistory(vehicleId);
  const refresh = usePullToRefresh();
  const newSetupButton = useMayWrite('setup') && (
    <Button
      variant="filled"
      icon="add"
      label="New setup"
      onPress={() => navigation.navigate('SetupForm', { vehicleId })}
    />
  );

  return (
    <QueryView query={query} wholePage>
      {(versions) => (
        <ListBody
          refresh={refresh}
          header={versions[0] && <CurrentSetup setup={versions[0].setup} action={newSetupButton} />}
          items={versions}
          keyOf={({ setup }) => setup.id}
          renderItem={(version) => <VersionCard {...version} />}
          empty={
            <Prompt
              icon="options-outline"
              title="No setup yet"
              message="Each saved setup is a version, and each session keeps the one that it ran."
            >
              {newSetupButton}
            </Prompt>
          }
        />
      )}
    </QueryView>
  );
}

function CurrentSetup({ setup, action }: { setup: Setup; action: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      {action}
      <View style={styles.title}>
        <Text variant="heading" role="heading">
          Current setup
        </Text>
        <Text variant="label" color="soft">
          {joinFacts(versionName(setup), versionByline(setup))}
        </Text>
      </View>
      <SetupFacts setup={setup} />
      <Text variant="heading" role="heading" style={styles.title}>
        History
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  title: { marginTop: space.md },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Notice, RowGroup, Section } from '../../components/ui';
import { useMayWrite } from '../../hooks/teams/useTeam';
import type { SetupVersion } from '../../services/garage/setupHistory';
import { SessionRows } from '../sessions/SessionRows';
import { SyncedBody } from '../shell/SyncedBody';
import { SetupChanges } from './SetupChanges';
import { SetupFacts } from './SetupFacts';

export function VersionDetails(version: SetupVersion): ReactElement {
  const { setup, previous, sessions } = version;
  const navigation = useNavigation();
  const mayWrite = useMayWrite('setup');

  function copy(): void {
    navigation.navigate('SetupForm', { vehicleId: setup.vehicleId, fromSetupId: setup.id });
  }

  return (
    <SyncedBody>
      {setup.version === null && (
        <Notice message="This version gets its number when it reaches the team." />
      )}
      <SetupFacts setup={setup} />
      {mayWrite && (
        <Button variant="filled" icon="copy-outline" label="Copy to a new setup" onPress={copy} />
      )}
      {previous && (
        <Section title="What changed">
          <RowGroup>
            <SetupChanges {...version} />
          </RowGroup>
        </Section>
      )}
      <Section title="Sessions">
        <SessionRows sessions={sessions} whenEmpty="No session has run this version." />
      </Section>
    </SyncedBody>
  );
}

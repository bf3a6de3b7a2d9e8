import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, PendingPill, Row, RowGroup } from '../../components/ui';
import type { SetupVersion } from '../../services/garage/setupHistory';
import { SessionRow } from '../sessions/SessionRow';
import { SetupChanges } from './SetupChanges';
import { versionByline, versionName } from './setupWording';

const SESSIONS_ON_CARD = 3;

/** One step of the history: who made it, what changed, and the sessions that ran it. */
export function VersionCard(version: SetupVersion): ReactElement {
  const navigation = useNavigation();
  const { setup, sessions, pending } = version;
  const open = (): void => navigation.navigate('Setup', { setupId: setup.id });

  return (
    <RowGroup>
      <Row
        icon="options-outline"
        title={versionName(setup)}
        subtitle={versionByline(setup)}
        trailing={pending && <PendingPill />}
        onPress={open}
      />
      <SetupChanges {...version} />
      {sessions.slice(0, SESSIONS_ON_CARD).map(({ id }) => (
        <SessionRow key={id} sessionId={id} />
      ))}
      {sessions.length > SESSIONS_ON_CARD && (
        <Button variant="plain" label={`See all ${sessions.length} sessions`} onPress={open} />
      )}
    </RowGroup>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Section } from '../../components/ui';
import { useMayWrite } from '../../hooks/teams/useTeam';
import type { SessionDetail } from '../../services/sessionDetail/sessionDetail';
import { Attachments } from '../files/Attachments';
import { SyncedBody } from '../shell/SyncedBody';
import { ConditionsSection } from './conditions/ConditionsSection';
import { DeleteSession } from './DeleteSession';
import { SessionLinks } from './SessionLinks';

export function DetailsPage({ detail }: { detail: SessionDetail }): ReactElement {
  const navigation = useNavigation();
  const mayWrite = useMayWrite('session');
  const { session, isLocalCopy } = detail;

  return (
    <SyncedBody>
      <SessionLinks detail={detail} />
      {mayWrite && !isLocalCopy && (
        <Button
          icon="create-outline"
          label="Correct session"
          onPress={() => navigation.navigate('CorrectSession', { sessionId: session.id })}
        />
      )}
      <ConditionsSection detail={detail} />
      {!isLocalCopy && (
        <Section title="Files">
          <Attachments ownerType="session" ownerId={session.id} />
        </Section>
      )}
      {(mayWrite || isLocalCopy) && <DeleteSession detail={detail} />}
    </SyncedBody>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, PendingPill, Row } from '../../components/ui';
import type { LoggerEntry } from '../../hooks/loggers/useLoggers';
import { useMayWrite } from '../../hooks/teams/useTeam';
import { space } from '../../theme/tokens';
import { LoggerMenu } from './LoggerMenu';
import { loggerSubtitle } from './loggerWording';

export function LoggerCard({ logger, isPending, isLastConnected }: LoggerEntry): ReactElement {
  const navigation = useNavigation();
  const mayUse = useMayWrite('logger');
  return (
    <Card flush>
      <Row
        title={logger.name}
        subtitle={loggerSubtitle(logger)}
        trailing={isPending && <PendingPill />}
        control={mayUse && <LoggerMenu logger={logger} />}
      />
      {mayUse && (
        <Button
          variant={isLastConnected ? 'filled' : 'quiet'}
          icon="wifi"
          label="Connect"
          spokenLabel={`Connect to ${logger.name}`}
          onPress={() => navigation.navigate('Import', { loggerId: logger.id })}
          style={styles.connect}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  connect: { marginHorizontal: space.lg, marginBottom: space.lg },
});

import type { ReactElement } from 'react';
import { Button, ListBody, Prompt, QueryView } from '../../components/ui';
import { PickFilesButton } from '../../features/import/PickFilesButton';
import { LoggerCard } from '../../features/loggers/LoggerCard';
import { Screen } from '../../features/shell/Screen';
import { useLoggers } from '../../hooks/loggers/useLoggers';
import { usePullToRefresh } from '../../hooks/sync/useSync';
import { useMayWrite } from '../../hooks/teams/useTeam';
import type { ScreenProps } from '../../navigation/routes';

export function LoggersScreen({ navigation }: ScreenProps<'Loggers'>): ReactElement {
  const loggers = useLoggers();
  const refresh = usePullToRefresh();
  const footer = useMayWrite('logger') && (
    <>
      <Button
        variant={loggers.data?.length === 0 ? 'filled' : 'quiet'}
        icon="add"
        label="Add logger"
        onPress={() => navigation.navigate('LoggerSetup')}
      />
      <PickFilesButton variant="plain" />
    </>
  );

  return (
    <Screen title="Loggers" footer={footer}>
      <QueryView query={loggers} wholePage>
        {(entries) => (
          <ListBody
            items={entries}
            keyOf={({ logger }) => logger.id}
            renderItem={(entry) => <LoggerCard {...entry} />}
            refresh={refresh}
            empty={
              <Prompt
                icon="hardware-chip-outline"
                title="No loggers yet"
                message="Add a logger to pull runs straight off it over Wi-Fi, or import files that are on this phone."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

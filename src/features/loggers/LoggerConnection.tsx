import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Logger } from '../../../domain/records/logger';
import { Button, Card, FailureNotice, LoadingBlocks, Prompt, Text } from '../../components/ui';
import type { LoggerFile } from '../../services/loggers/loggerClient';
import { WifiSettingsButton } from './WifiSettingsButton';

interface Props {
  query: UseQueryResult<LoggerFile[]>;
  logger: Logger;
}

/** Stands in for a logger's list while it is loading, out of reach or empty. */
export function LoggerConnection({ query, logger }: Props): ReactElement | null {
  const retry = (): void => void query.refetch();

  if (query.error) {
    return (
      <Card>
        <FailureNotice error={query.error} />
        <WifiSettingsButton />
        <Button
          variant={query.data ? 'quiet' : 'filled'}
          label="Retry"
          busy={query.isFetching}
          onPress={retry}
        />
      </Card>
    );
  }
  if (!query.data) {
    return (
      <>
        <Text
          color="soft"
          aria-live="polite"
        >{`Connecting to ${logger.name} over its Wi-Fi…`}</Text>
        <LoadingBlocks />
      </>
    );
  }
  if (query.data.length > 0) return null;
  return (
    <Prompt
      icon="flag-outline"
      title="No runs on this logger"
      message="A run is listed once the logger has stopped recording."
    >
      <Button icon="refresh" label="Look again" busy={query.isFetching} onPress={retry} />
    </Prompt>
  );
}

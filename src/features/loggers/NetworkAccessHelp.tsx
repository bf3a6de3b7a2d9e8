import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, Card, FailureNotice, Text } from '../../components/ui';
import { useOpenSettings } from '../../hooks/loggers/useLoggerSetup';

const HOW_TO_ALLOW =
  Platform.OS === 'ios'
    ? 'Kerbline needs access to the local network. Switch on Local Network in its settings.'
    : 'Kerbline needs access to the local network. Allow it to use Wi-Fi in its settings, and pause any VPN.';

/** No system reports that this access was denied. It looks like any logger out of reach. */
export function NetworkAccessHelp(): ReactElement {
  const opening = useOpenSettings();
  return (
    <Card title="Already on its Wi-Fi?">
      <Text color="soft">{HOW_TO_ALLOW}</Text>
      <Button
        icon="settings-outline"
        label="Open Kerbline’s settings"
        onPress={() => opening.mutate('app')}
      />
      <FailureNotice error={opening.error} />
    </Card>
  );
}

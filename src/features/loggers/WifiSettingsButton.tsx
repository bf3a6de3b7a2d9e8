import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, FailureNotice, Text } from '../../components/ui';
import { useOpenSettings } from '../../hooks/loggers/useLoggerSetup';

export function WifiSettingsButton(): ReactElement {
  const opening = useOpenSettings();
  return (
    <>
      <Button icon="wifi" label="Open Wi-Fi settings" onPress={() => opening.mutate('wifi')} />
      {Platform.OS === 'ios' && (
        <Text variant="label" color="soft">
          Settings opens on Kerbline’s page. Go back to its first page for Wi-Fi.
        </Text>
      )}
      <FailureNotice error={opening.error} />
    </>
  );
}

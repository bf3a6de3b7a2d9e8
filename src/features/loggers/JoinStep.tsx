import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { loggerSchema, type LoggerKind } from '../../../domain/records/logger';
import { TextField, useSchemaForm } from '../../components/form';
import { Button, Card, FailureNotice, Notice, ScrollBody } from '../../components/ui';
import { useProbeLogger, useUsualAddress } from '../../hooks/loggers/useLoggerSetup';
import type { FoundLogger } from '../../services/imports/savedLoggers';
import { Screen } from '../shell/Screen';
import { joinSteps } from './loggerWording';
import { NetworkAccessHelp } from './NetworkAccessHelp';
import { NumberedSteps } from './NumberedSteps';
import { WifiSettingsButton } from './WifiSettingsButton';

const addressSchema = loggerSchema.pick({ address: true });

const BEFORE_IOS_ASKS =
  'The phone will ask whether Kerbline may find devices on the local network. Allow it, so that it can reach the logger.';

interface Props {
  kind: LoggerKind;
  onFound: (logger: FoundLogger) => void;
  onBack: () => void;
}

export function JoinStep({ kind, onFound, onBack }: Props): ReactElement {
  const probing = useProbeLogger();
  const form = useSchemaForm({
    schema: addressSchema,
    defaultValues: { address: useUsualAddress(kind) },
    // Unlike an awaited result, this callback is dropped if the user has gone back meanwhile.
    onSubmit: ({ address }) =>
      probing.mutate({ kind, address }, { onSuccess: (found) => onFound(found) }),
  });
  usePreventRemove(true, onBack);

  const footer = (
    <>
      {Platform.OS === 'ios' && probing.isIdle && <Notice message={BEFORE_IOS_ASKS} />}
      <FailureNotice error={probing.error} />
      <Button
        variant="filled"
        label={probing.isError ? 'Retry' : 'Find logger'}
        busy={probing.isPending}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen title="Add logger" subtitle="Step 2 of 3" footer={footer}>
      <ScrollBody>
        <Card title="Join its Wi-Fi">
          <NumberedSteps steps={joinSteps(kind)} />
          <WifiSettingsButton />
        </Card>
        {probing.isError && <NetworkAccessHelp />}
        <Card>
          <TextField
            form={form}
            name="address"
            label="Address"
            hint={
              kind === 'mychron'
                ? 'Some MyChrons use 11.0.0.1.'
                : 'Change it only if your logger uses another.'
            }
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={form.submit}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}

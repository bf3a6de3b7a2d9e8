import { useState, type ReactElement } from 'react';
import { Button, Prompt, ScrollBody } from '../../components/ui';
import { PasswordChangeForm } from '../../features/account/PasswordChangeForm';
import { Screen } from '../../features/shell/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const [isChanged, setIsChanged] = useState(false);
  if (!isChanged) return <PasswordChangeForm onDone={() => setIsChanged(true)} />;
  return (
    <Screen title="Change password">
      <ScrollBody>
        <Prompt
          icon="checkmark"
          title="Your password is changed"
          message="Use the new one to sign in on your other devices."
        >
          <Button variant="filled" label="Done" onPress={navigation.goBack} />
        </Prompt>
      </ScrollBody>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, FailureNotice, Sheet, Text } from '../../components/ui';
import { usePickHandover } from '../../hooks/sharing/useOpenHandover';
import { NumberedSteps } from '../loggers/NumberedSteps';

const STEPS = [
  'Your team-mate opens the session, taps the share button and hands it over.',
  'Save the file that they send.',
  'Choose that file here.',
];

export function OpenHandoverSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const picking = usePickHandover((sessionId) => {
    onClose();
    navigation.navigate('Session', { sessionId });
  });

  return (
    <Sheet title="Open a hand-over" onClose={onClose}>
      <Text color="soft">Get a run from a team-mate’s phone, with no internet.</Text>
      <NumberedSteps steps={STEPS} />
      <FailureNotice error={picking.error} />
      <Button
        variant="filled"
        icon="folder-open-outline"
        label="Choose file"
        busy={picking.isPending}
        onPress={() => picking.mutate()}
      />
    </Sheet>
  );
}

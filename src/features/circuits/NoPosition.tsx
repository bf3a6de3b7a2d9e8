import type { ReactElement } from 'react';
import { Button, LoadingBlocks, Prompt } from '../../components/ui';
import { useLocateAgain, usePhonePosition } from '../../hooks/location/usePhonePosition';

/** Why the phone's position isn't known, and the step that changes that. */
export function NoPosition(): ReactElement {
  const { permission, isLocating, ask, openSettings } = usePhonePosition();
  const locating = useLocateAgain();

  if (permission === undefined || isLocating) return <LoadingBlocks />;
  if (permission === 'undetermined') {
    return (
      <Prompt
        icon="navigate-outline"
        title="Find the circuits around you"
        message="Kerbline uses this phone’s location to list the nearest circuits, and to fill in the circuit when you import a run. It stays on the phone."
      >
        <Button variant="filled" label="Use my location" onPress={ask} />
      </Prompt>
    );
  }
  if (permission === 'denied') {
    return (
      <Prompt
        icon="lock-closed-outline"
        title="Location isn’t allowed"
        message="In the phone’s settings for Kerbline, allow Location while using the app. You can also go back and search by name."
      >
        <Button variant="filled" label="Open settings" onPress={openSettings} />
      </Prompt>
    );
  }
  return (
    <Prompt
      icon="locate-outline"
      title="Your position wasn’t found"
      message="Check that the phone’s location is switched on, or step outside."
    >
      <Button label="Retry" busy={locating.isPending} onPress={locating.mutate} />
    </Prompt>
  );
}

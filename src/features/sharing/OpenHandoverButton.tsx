import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/ui';
import { OpenHandoverSheet } from './OpenHandoverSheet';

/** The way in for a file that the system doesn't offer to open with Kerbline. */
export function OpenHandoverButton(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="folder-open-outline"
        color="accent"
        label="Open a hand-over"
        onPress={() => setOpen(true)}
      />
      {isOpen && <OpenHandoverSheet onClose={() => setOpen(false)} />}
    </>
  );
}

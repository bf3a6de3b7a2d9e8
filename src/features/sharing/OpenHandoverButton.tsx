import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../components/ui';
import { OpenHandoverSheet } from './OpenHandoverSheet';

/** The way in for a file that the system doesn't offer to open with Kerbline. */
export function OpenHandoverButton({ inTitleBar }: { inTitleBar?: boolean }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const action = { icon: 'folder-open-outline', onPress: () => setOpen(true) } as const;
  return (
    <>
      {inTitleBar ? (
        <IconButton {...action} color="accent" label="Open a hand-over" />
      ) : (
        <Button {...action} label="Get a run from a team-mate" />
      )}
      {isOpen && <OpenHandoverSheet onClose={() => setOpen(false)} />}
    </>
  );
}

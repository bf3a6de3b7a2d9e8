import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { IconButton } from '../../components/ui';
import { ShareSessionSheet } from './ShareSessionSheet';

export function ShareSessionButton({ sessionId }: { sessionId: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Platform.OS === 'android' ? 'share-social-outline' : 'share-outline'}
        color="accent"
        label="Share session"
        onPress={() => setOpen(true)}
      />
      {isOpen && <ShareSessionSheet sessionId={sessionId} onClose={() => setOpen(false)} />}
    </>
  );
}

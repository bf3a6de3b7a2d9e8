import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactNode } from 'react';
import { Button, Notice, Sheet, Text } from '../../components/ui';
import type { TakenFile } from '../../hooks/imports/useTakeFiles';

/** Goes on to the files that were taken, after a sheet that says why any others weren't. */
export function useShowTakenFiles(): { show: (files: TakenFile[]) => void; refusals: ReactNode } {
  const navigation = useNavigation();
  const [held, setHeld] = useState<TakenFile[]>([]);

  function goOn(files: TakenFile[]): void {
    const jobIds = files.filter((file) => file.kind === 'recording').map(({ jobId }) => jobId);
    if (jobIds.length > 0) navigation.navigate('ImportFiles', { jobIds });
    const handover = files.findLast((file) => file.kind === 'handover');
    if (handover) navigation.navigate('Session', { sessionId: handover.sessionId });
  }

  function show(files: TakenFile[]): void {
    if (files.some(({ kind }) => kind === 'refused')) setHeld((before) => [...before, ...files]);
    else goOn(files);
  }

  function close(): void {
    setHeld([]);
    goOn(held);
  }

  const refused = held.filter((file) => file.kind === 'refused');
  const refusals = refused.length > 0 && (
    <Sheet title="Couldn’t open" onClose={close}>
      {refused.map(({ name, message }, index) => (
        <Fragment key={index}>
          <Text medium>{name}</Text>
          <Notice tone="loss" message={message} />
        </Fragment>
      ))}
      <Button label="OK" onPress={close} />
    </Sheet>
  );
  return { show, refusals };
}

import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactNode } from 'react';
import { Button, Notice, Sheet, Text } from '../../components/ui';
import type { TakenFile } from '../../hooks/imports/useTakeFiles';

/** Goes on to the files that were taken, and gives the sheet that says why others weren't. */
export function useShowTakenFiles(): { show: (files: TakenFile[]) => void; refusals: ReactNode } {
  const navigation = useNavigation();
  const [refused, setRefused] = useState<{ name: string; message: string }[]>([]);
  const close = (): void => setRefused([]);

  function show(files: TakenFile[]): void {
    setRefused((before) => [...before, ...files.filter((file) => file.kind === 'refused')]);
    const jobIds = files.filter((file) => file.kind === 'recording').map(({ jobId }) => jobId);
    if (jobIds.length > 0) navigation.navigate('ImportFiles', { jobIds });
  }

  const refusals = refused.length > 0 && (
    <Sheet title="Not imported" onClose={close}>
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

import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { pauseForScreen } from '../../services/pauseForScreen';
import type { OutgoingFile } from '../../services/services';
import type { Pause } from '../../telemetry/pause';
import type { Action } from '../core/action';
import { useServices } from '../core/useServices';

export type ShareAction<Input = void> = Action<Input> & {
  /** How much of the file is made, from 0 to 1. */
  fractionDone: number;
};

/** Makes a file and opens the system's share sheet with it, unless the user has left meanwhile. */
export function useShareFile<Input = void>(
  make: (pause: Pause, input: Input) => Promise<OutgoingFile>,
): ShareAction<Input> {
  const { sharing } = useServices();
  const [fractionDone, setFractionDone] = useState(0);
  const isWanted = useRef(false);
  useEffect(() => {
    isWanted.current = true;
    return () => {
      isWanted.current = false;
    };
  }, []);

  const action = useMutation({
    async mutationFn(input: Input) {
      setFractionDone(0);
      const file = await make(pauseForScreen(setFractionDone), input);
      setFractionDone(1);
      if (isWanted.current) await sharing.shareFile(file);
    },
  });
  return { ...action, fractionDone };
}

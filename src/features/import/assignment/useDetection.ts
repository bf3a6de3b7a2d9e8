import { usePhonePosition } from '../../../hooks/location/usePhonePosition';
import type { Answers } from '../../../services/imports/importJob';

/** Whoever has denied location picks the circuit by hand. */
export function useDetection(): Answers['detection'] {
  const { permission, position } = usePhonePosition();
  return permission === 'denied' ? null : { phonePosition: position };
}

import { useNavigation } from '@react-navigation/native';
import { useNewId } from '../../hooks/records/useNewId';
import type { RunTrack } from './runTrack';

/** Opens the form for a circuit at this track, and gives the id that it will have once saved. */
export function useAddCircuit(): (track: RunTrack) => string {
  const navigation = useNavigation();
  const newId = useNewId();
  return ({ course, position }) => {
    const circuitId = newId();
    navigation.navigate('NewCircuit', {
      circuitId,
      course: course ?? undefined,
      centre: position ?? undefined,
    });
    return circuitId;
  };
}

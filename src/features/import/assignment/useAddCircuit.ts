import { useNavigation } from '@react-navigation/native';
import { useNewId } from '../../../hooks/records/useIds';
import type { RunPreview } from '../runPreview';

/** Opens the form for a circuit where this run was driven, and gives the id that it will have once saved. */
export function useAddCircuit(): (run: RunPreview) => string {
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

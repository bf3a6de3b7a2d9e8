import type { ReactElement } from 'react';
import { isBundledCircuitId } from '../../../domain/records/circuit';
import { Prompt } from '../../components/ui';
import { placeOf } from '../../features/circuits/circuitFacts';
import { FavoriteButton } from '../../features/circuits/FavoriteButton';
import { CircuitPage } from '../../features/circuits/page/CircuitPage';
import { EditButton } from '../../features/shell/EditButton';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { Screen } from '../../features/shell/Screen';
import { useMayChange } from '../../hooks/circuits/useCircuitEdits';
import { useCircuitDetail } from '../../hooks/circuits/useCircuits';
import type { ScreenProps } from '../../navigation/routes';

export function CircuitScreen({ route, navigation }: ScreenProps<'Circuit'>): ReactElement {
  const { circuitId, layoutId } = route.params;
  const query = useCircuitDetail(circuitId);
  const mayChange = useMayChange('circuit', circuitId);
  const edit = (): void => navigation.navigate('EditCircuit', { circuitId });

  if (query.data === null && isBundledCircuitId(circuitId)) return <NotInThisRelease />;
  return (
    <RecordScreen subject="Circuit" query={query}>
      {(detail) => (
        <Screen
          title={detail.circuit.name}
          subtitle={placeOf(detail.circuit)}
          actions={
            <>
              {detail.circuit.custom && mayChange && (
                <EditButton kind="circuit" label="Edit circuit" onPress={edit} />
              )}
              <FavoriteButton circuit={detail.circuit} />
            </>
          }
        >
          <CircuitPage detail={detail} firstLayoutId={layoutId} />
        </Screen>
      )}
    </RecordScreen>
  );
}

function NotInThisRelease(): ReactElement {
  return (
    <Screen title="Circuit">
      <Prompt
        icon="flag-outline"
        title="Update Kerbline to see this circuit"
        message="A team-mate chose it from a newer list of circuits."
      />
    </Screen>
  );
}

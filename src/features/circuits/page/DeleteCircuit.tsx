import type { ReactElement } from 'react';
import { Text } from '../../../components/ui';
import { formatCount } from '../../../helpers/format';
import { useMayWrite } from '../../../hooks/teams/useTeam';
import type { CircuitDetail } from '../../../services/circuits/circuitDetail';
import { DeleteButton } from '../../shell/DeleteButton';

export function DeleteCircuit({ circuit, sessionCount }: CircuitDetail): ReactElement | null {
  if (!useMayWrite('circuit')) return null;
  if (sessionCount > 0) {
    return (
      <Text variant="label" color="soft">
        To delete this circuit, first move or delete its {formatCount(sessionCount, 'session')}.
      </Text>
    );
  }
  return (
    <DeleteButton
      target={{ kind: 'circuit', id: circuit.id }}
      label="Delete circuit"
      title={`Delete ${circuit.name}?`}
      message="The circuit and its layouts are deleted for the whole team."
    />
  );
}

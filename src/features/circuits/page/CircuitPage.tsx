import type { ReactElement } from 'react';
import type { CircuitDetail } from '../../../services/circuits/circuitDetail';
import { SyncedBody } from '../../shell/SyncedBody';
import { DeleteCircuit } from './DeleteCircuit';
import { ListedMap } from './ListedMap';
import { TeamLayouts } from './TeamLayouts';
import { TeamResults } from './TeamResults';

interface Props {
  detail: CircuitDetail;
  firstLayoutId?: string | null;
}

export function CircuitPage({ detail, firstLayoutId }: Props): ReactElement {
  return (
    <SyncedBody>
      {detail.layouts.length > 0 ? (
        <TeamLayouts detail={detail} firstLayoutId={firstLayoutId} />
      ) : (
        <>
          <ListedMap {...detail} />
          <TeamResults {...detail.withoutLayout} />
        </>
      )}
      {detail.circuit.custom && <DeleteCircuit {...detail} />}
    </SyncedBody>
  );
}

import type { ReactElement } from 'react';
import type { Circuit } from '../../circuits/circuit';
import { CappedRows } from '../../components/ui';
import { CircuitRow } from './CircuitRow';

const SHOWN_AT_FIRST = 5;

export function CircuitRows({ circuits }: { circuits: Circuit[] }): ReactElement {
  return (
    <CappedRows
      items={circuits}
      keyOf={({ id }) => id}
      shownAtFirst={SHOWN_AT_FIRST}
      renderRow={(circuit) => <CircuitRow circuit={circuit} />}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { Button } from '../../components/ui';
import type { Selection } from '../../services/analysis/selection';
import { SetupComparisonSheet } from '../setups/SetupComparisonSheet';

/** The reference comes first, since the sheet holds the other columns against that one. */
function columnsOf({ laps, reference }: Selection): { title: string; sessionId: string }[] {
  const others = laps
    .filter(({ lap }) => lap.id !== reference?.lap.id)
    .map(({ lap }) => ({ title: `Lap ${lap.number}`, sessionId: lap.sessionId }));
  return reference ? [{ title: 'Reference', sessionId: reference.session.id }, ...others] : others;
}

export function SetupsButton({ selection }: { selection: Selection }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        label="Setups"
        spokenLabel="Compare setups"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SetupComparisonSheet columns={columnsOf(selection)} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

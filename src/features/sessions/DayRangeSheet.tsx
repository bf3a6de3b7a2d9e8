import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { useState, type ReactElement } from 'react';
import { Button, DateSelect, Sheet, Text } from '../../components/ui';
import type { DayRange } from '../../services/sessions/period';

interface Props {
  initial: DayRange | undefined;
  onChoose: (range: DayRange) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

/** Takes one day, or two in either order. */
export function DayRangeSheet({ initial, onChoose, onClose }: Props): ReactElement {
  const [from, setFrom] = useState(initial?.from ?? null);
  const [to, setTo] = useState(initial && initial.to > initial.from ? initial.to : null);
  const picked = [from, to].filter((day) => day !== null);

  function finish(): void {
    onClose();
    onChoose({ from: min(picked), to: max(picked) });
  }

  return (
    <Sheet title="Pick a day or range" onClose={onClose}>
      <Text variant="label" color="soft">
        For a single day, pick only the first.
      </Text>
      <DateSelect mode="date" label="First day" value={from} onChange={setFrom} />
      <DateSelect mode="date" label="Last day" value={to} onChange={setTo} />
      <Button
        variant="filled"
        label="Show sessions"
        disabled={picked.length === 0}
        onPress={finish}
      />
    </Sheet>
  );
}

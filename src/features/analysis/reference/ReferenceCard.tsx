import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/ui';
import { formatLapTime, joinFacts } from '../../../helpers/format';
import type { ReferenceChoice, Selection } from '../../../services/analysis/selection';
import { LapCard } from '../LapCard';
import type { Bench } from '../useWorkbench';
import { ReferenceSheet } from './ReferenceSheet';
import { originOf, shortOriginOf } from './referenceWording';

export interface ReferencePicker {
  selection: Selection;
  /** True while a newly chosen lap is fetched and compared. */
  isChanging: boolean;
  onChoose: (choice: ReferenceChoice) => void;
}

export function ReferenceCard({
  bench,
  picker,
}: {
  bench: Bench;
  picker: ReferencePicker;
}): ReactElement {
  const { selection, isChanging, onChoose } = picker;
  const [isPicking, setIsPicking] = useState(false);
  const { reference } = bench.analysis;
  const time = reference ? formatLapTime(reference.lap.timeMs) : 'No reference yet';
  const lapName = reference && `Lap ${reference.lap.number}`;
  const [{ session }] = selection.laps;
  const origin = reference && originOf(reference, session);

  return (
    <>
      <LapCard
        title={joinFacts('Reference', lapName)}
        spokenLabel={`Reference: ${joinFacts(time, lapName, origin)}`}
        trace={bench.traces.find(({ isReference }) => isReference)}
        busy={isChanging}
        onPress={() => setIsPicking(true)}
      >
        <Text medium tabular>
          {time}
        </Text>
        {reference && (
          <Text variant="caption" color="soft" numberOfLines={1} style={styles.origin}>
            {shortOriginOf(reference, session)}
          </Text>
        )}
      </LapCard>
      {isPicking && (
        <ReferenceSheet
          selection={selection}
          onChoose={onChoose}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Leaves room for a lap's card beside it on a phone.
  origin: { maxWidth: 80 },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FailureNotice, Toggle, Touchable } from '../../components/ui';
import { useSetLapValidity } from '../../hooks/sessionDetail/useSessionDetail';
import { useMayWrite } from '../../hooks/teams/useTeam';
import type { LapLine } from '../../services/sessionDetail/lapLines';
import { size, space } from '../../theme/tokens';
import { LapCells } from './LapCells';
import { spokenLap } from './lapWording';

// The line's fields are separate props, so that `memo` sees which rows an edit leaves as they were.
interface Props extends LapLine {
  isSelected: boolean;
  isSelectionFull: boolean;
  onToggle: (lapId: string) => void;
}

export const LapRow = memo(function LapRow({
  isSelected,
  isSelectionFull,
  onToggle,
  ...line
}: Props): ReactElement {
  const mayJudge = useMayWrite('lapValidity');
  const setValidity = useSetLapValidity();
  const { lap, isValid, canBeCharted } = line;

  return (
    <>
      <View style={styles.row}>
        {canBeCharted ? (
          <Touchable
            role="checkbox"
            aria-label={spokenLap(line)}
            aria-checked={isSelected}
            disabled={isSelectionFull && !isSelected}
            onPress={() => onToggle(lap.id)}
            style={styles.lap}
          >
            <LapCells line={line} isSelected={isSelected} />
          </Touchable>
        ) : (
          <View accessible aria-label={spokenLap(line)} style={styles.lap}>
            <LapCells line={line} />
          </View>
        )}
        {mayJudge && (
          <View style={styles.validity}>
            <Toggle
              label={`Lap ${lap.number} is valid`}
              value={isValid}
              onChange={(valid) => setValidity.mutate({ id: lap.id, valid })}
            />
          </View>
        )}
      </View>
      <FailureNotice error={setValidity.error} />
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  lap: { flex: 1, minHeight: size.row, flexDirection: 'row' },
  validity: { marginRight: space.xs },
});

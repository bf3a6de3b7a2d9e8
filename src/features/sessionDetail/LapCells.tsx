import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, PendingPill, Pill, Text } from '../../components/ui';
import { formatDelta, formatLapTime } from '../../helpers/format';
import type { LapLine } from '../../services/sessionDetail/lapLines';
import { mostTextScale, size, space, type ColorName } from '../../theme/tokens';
import { lapRemark } from './lapWording';

const TICK_SIZE = 24;

export function LapHeadings({ withValidity }: { withValidity: boolean }): ReactElement {
  return (
    <View aria-hidden style={styles.headings}>
      <View style={styles.cells}>
        <Text variant="caption" color="soft" style={styles.lap}>
          Lap
        </Text>
        <Text variant="caption" color="soft" style={styles.timing}>
          Time
        </Text>
        <Text variant="caption" color="soft">
          To best
        </Text>
      </View>
      {withValidity && (
        <Text variant="caption" color="soft" style={styles.validity}>
          Valid
        </Text>
      )}
    </View>
  );
}

interface Props {
  line: LapLine;
  /** Left out for a lap that can't be selected. */
  isSelected?: boolean;
}

/** A lap's tick, number, time and delta, and under them what there is to say about it. */
export function LapCells({ line, isSelected }: Props): ReactElement {
  const { lap, isValid, isBest, deltaMs, isPending } = line;
  const color: ColorName = isValid ? 'text' : 'soft';
  const remark = lapRemark(line);

  return (
    <View style={styles.cells}>
      <View style={styles.lap}>
        <View style={styles.tick}>
          {isSelected === true && <Icon name="checkbox" color="accent" size={TICK_SIZE} />}
          {isSelected === false && <Icon name="square-outline" color="soft" size={TICK_SIZE} />}
        </View>
        <Text color={color} tabular>
          {lap.number}
        </Text>
      </View>
      <View style={styles.timing}>
        <View style={styles.line}>
          <Text
            color={isBest ? 'best' : color}
            medium={isValid}
            tabular
            maxFontSizeMultiplier={mostTextScale.headline}
          >
            {formatLapTime(lap.timeMs)}
          </Text>
          {isBest && <Pill label="Best" tone="best" />}
          {deltaMs !== null && (
            <Text color="soft" tabular maxFontSizeMultiplier={mostTextScale.headline}>
              {formatDelta(deltaMs)}
            </Text>
          )}
        </View>
        <View style={[styles.line, styles.remarks]}>
          {remark !== '' && (
            <Text variant="caption" color="soft" style={styles.remark}>
              {remark}
            </Text>
          )}
          {isPending && <PendingPill />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: 'row', alignItems: 'center' },
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  lap: {
    minWidth: 64,
    paddingRight: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  tick: { width: TICK_SIZE },
  timing: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  remarks: { justifyContent: 'flex-start' },
  remark: { flexShrink: 1 },
  validity: { minWidth: size.row, marginRight: space.xs, textAlign: 'center' },
});

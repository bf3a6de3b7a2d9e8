import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { pageStyles, usePageScroll } from '../../components/ui';
import type { LapSelection } from '../../hooks/sessionDetail/useLapSelection';
import { usePullToRefresh } from '../../hooks/sync/useSync';
import { useMayWrite } from '../../hooks/teams/useTeam';
import type { LapLine } from '../../services/sessionDetail/lapLines';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { LapHeadings } from './LapCells';
import { LapRow } from './LapRow';

/** Enough to fill a tablet. The rest of a long run is drawn as it scrolls near. */
const FIRST_ROWS = 16;
const SCREENS_DRAWN = 5;

interface Props {
  laps: LapLine[];
  selection: LapSelection;
  above: ReactNode;
  below: ReactNode;
}

/** A scrolling page round the lap table. Each row draws its own piece of the table's card. */
export function LapTable({ laps, selection, above, below }: Props): ReactElement {
  const { colors } = useTheme();
  const pageScroll = usePageScroll(usePullToRefresh());
  const mayJudge = useMayWrite('lapValidity');
  const piece = [styles.piece, { backgroundColor: colors.card, borderColor: colors.hairline }];

  return (
    <FlatList
      {...pageScroll}
      contentContainerStyle={[pageStyles.column, styles.gapless]}
      data={laps}
      keyExtractor={({ lap }) => lap.id}
      initialNumToRender={FIRST_ROWS}
      windowSize={SCREENS_DRAWN}
      ListHeaderComponent={
        <View style={styles.above}>
          {above}
          {laps.length > 0 && (
            <View style={[piece, styles.first]}>
              <LapHeadings withValidity={mayJudge} />
            </View>
          )}
        </View>
      }
      renderItem={({ item, index }) => (
        <View style={[piece, index === laps.length - 1 && styles.last]}>
          <LapRow
            {...item}
            isSelected={selection.lapIds.includes(item.lap.id)}
            isSelectionFull={selection.isFull}
            onToggle={selection.toggle}
          />
        </View>
      )}
      ListFooterComponent={<View style={styles.below}>{below}</View>}
    />
  );
}

const styles = StyleSheet.create({
  gapless: { gap: 0 },
  above: { gap: space.md },
  below: { marginTop: space.md },
  piece: { borderWidth: size.hairline, borderTopWidth: 0 },
  first: {
    borderTopWidth: size.hairline,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});

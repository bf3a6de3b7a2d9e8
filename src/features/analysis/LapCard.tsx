import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../components/ui';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { LineSample } from '../charts/LineSample';
import type { Trace } from '../charts/trace';

interface Props {
  title: string;
  spokenLabel: string;
  trace: Trace | undefined;
  /** Set on a card that is one of a choice. Any other card opens a picker. */
  isChosen?: boolean;
  busy?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A lap's name beside its line, which makes the cards the legend of the charts. */
export function LapCard({
  title,
  spokenLabel,
  trace,
  isChosen,
  busy,
  onPress,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const opensPicker = isChosen === undefined;
  return (
    <Touchable
      role={opensPicker ? 'button' : 'radio'}
      aria-label={spokenLabel}
      aria-checked={isChosen}
      aria-busy={busy}
      onPress={() => onPress()}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: isChosen ? trace?.color : colors.hairline },
      ]}
    >
      <View style={styles.lines}>
        <View style={styles.line}>
          {trace && <LineSample color={trace.color} dash={trace.dash} />}
          <Text variant="caption" color={isChosen ? 'text' : 'soft'} medium={isChosen}>
            {title}
          </Text>
        </View>
        <View style={styles.line}>{children}</View>
      </View>
      {busy && <ActivityIndicator color={colors.soft} />}
      {opensPicker && !busy && <Icon name="chevron-down" color="soft" size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: size.hairline,
  },
  lines: { flexGrow: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});

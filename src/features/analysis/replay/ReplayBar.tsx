import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text, Touchable } from '../../../components/ui';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, size, space } from '../../../theme/tokens';
import { Scrubber } from './Scrubber';
import { useReplay, type Timeline } from './useReplay';

interface Props extends Timeline {
  /** The speed button goes through these in turn. */
  speeds: number[];
  /** Readouts beside the scrubber. */
  children: ReactNode;
}

export function ReplayBar({ speeds, children, ...timeline }: Props): ReactElement {
  const { colors } = useTheme();
  const [speed, setSpeed] = useState(speeds[0]);
  const { isPlaying, toggle } = useReplay(timeline, speed);

  return (
    <View style={styles.bar}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        ground="accent"
        color="onAccent"
        onPress={toggle}
      />
      <View style={styles.scrubber}>
        <Scrubber {...timeline} />
      </View>
      <View>{children}</View>
      <Touchable
        aria-label={`Replay speed: ${speed}×`}
        onPress={() => setSpeed(speeds[(speeds.indexOf(speed) + 1) % speeds.length])}
        style={[styles.speed, { backgroundColor: colors.field }]}
      >
        <Text variant="label" medium>
          {speed}×
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  scrubber: { flex: 1 },
  speed: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});

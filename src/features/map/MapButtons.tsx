import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable, type IconName } from '../../components/ui';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size } from '../../theme/tokens';

export const BUTTON_FACE_DP = 36;

/** A column of buttons that floats over one side of a map. */
export function MapButtons({
  side,
  children,
}: {
  side: 'left' | 'right';
  children: ReactNode;
}): ReactElement {
  return <View style={[styles.column, styles[side]]}>{children}</View>;
}

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes the button a switch. */
  isOn?: boolean;
}

/** A full-size target with a smaller face, so that it hides little of the map. */
export function MapButton({ icon, label, onPress, isOn }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.face, { backgroundColor: isOn ? colors.accent : colors.field }]}>
        <Icon name={icon} color={isOn ? 'onAccent' : 'text'} size={20} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0 },
  left: { left: 0 },
  right: { right: 0 },
  target: { width: size.target, height: size.target, padding: (size.target - BUTTON_FACE_DP) / 2 },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { size, space } from '../../theme/tokens';

/** On a phone held sideways, the keyboard leaves room only for the field. */
const MIN_HEIGHT_TO_RISE = 600;

interface Props {
  wide?: boolean;
  /** How much of the content it covers while the keyboard is open. */
  onCover: (height: number) => void;
  children: ReactNode;
}

/** It rises with the keyboard, because a number pad has no key that sends a form. */
export function ScreenFooter({ wide, onCover, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const rises = useWindowDimensions().height >= MIN_HEIGHT_TO_RISE;

  return (
    <KeyboardStickyView
      enabled={rises}
      offset={{ opened: bottom }}
      onLayout={({ nativeEvent }) => onCover(rises ? nativeEvent.layout.height : 0)}
      style={[styles.edge, { backgroundColor: colors.page, borderColor: colors.hairline }]}
    >
      <View style={[styles.content, !wide && styles.readable]}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  edge: { borderTopWidth: size.hairline },
  content: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  readable: { width: '100%', maxWidth: size.readableWidth, alignSelf: 'center' },
});

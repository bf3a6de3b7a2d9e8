import type { ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { fonts, mostTextScale, typeScale } from '../../theme/tokens';

/** The width of one of Inter's tabular digits, as a share of the font size. */
const DIGIT_WIDTH = 0.65;

/** iOS ends a text that only just fills its input with an ellipsis. */
const SLACK_DP = 2;

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

interface Props {
  label: string;
  text: DerivedValue<string>;
  /** The longest text to expect. The width is fixed, so that nothing beside it shifts. */
  characters: number;
}

/** Text that the UI thread rewrites. Only an input has its text in a prop, so it is a locked one. */
export function LiveText({ label, text, characters }: Props): ReactElement {
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, mostTextScale.headline);
  // `text` is the native prop. React Native fills it from `defaultValue` when React renders again.
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  const { fontSize, lineHeight } = typeScale.label;
  // With both sides fixed, a phone needn't measure the text in every frame.
  const width = Math.ceil(characters * DIGIT_WIDTH * fontSize * fontScale) + SLACK_DP;
  const height = Math.ceil(lineHeight * fontScale);

  return (
    <View style={styles.untouchable}>
      <AnimatedInput
        aria-label={label}
        readOnly
        maxFontSizeMultiplier={mostTextScale.headline}
        animatedProps={animatedProps}
        style={[styles.text, { width, height, color: colors.text }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  text: {
    padding: 0,
    includeFontPadding: false,
    fontFamily: fonts.medium,
    fontSize: typeScale.label.fontSize,
    fontVariant: ['tabular-nums'],
  },
});

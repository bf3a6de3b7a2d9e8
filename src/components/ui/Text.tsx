import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { fonts, mostTextScale, typeScale, type ColorName } from '../../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  medium?: boolean;
  /** Digits of one width, so that times line up. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  medium,
  tabular,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? mostTextScale.headline : mostTextScale.reading}
      {...props}
      // React Native reads `aria-live` only on a View.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[
        typeScale[variant],
        { color: colors[color] },
        medium && styles.medium,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  medium: { fontFamily: fonts.medium },
  tabular: { fontVariant: ['tabular-nums'] },
});

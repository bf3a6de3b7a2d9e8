import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { fonts, mostTextScale, radius, size, space, typeScale } from '../../theme/tokens';
import { SheetTextInput } from './SheetTextInput';

/** A sheet moves clear of the keyboard only for its own kind of text input. */
export const InsideSheet = createContext(false);

export interface InputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  inputRef?: (input: { focus: () => void } | null | undefined) => void;
}

/** The bare box that text is typed in. */
export function Input({
  invalid,
  leading,
  trailing,
  inputRef,
  ...props
}: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const NativeInput = useContext(InsideSheet) ? SheetTextInput : TextInput;

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.field, borderColor: colors.field },
        focused && { borderColor: colors.accent },
        invalid && { borderColor: colors.loss },
      ]}
    >
      {leading}
      <NativeInput
        {...props}
        ref={inputRef}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxFontSizeMultiplier={mostTextScale.reading}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.soft}
        cursorColor={colors.accent}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
      />
      {trailing}
    </View>
  );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: BORDER_WIDTH,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2 * BORDER_WIDTH,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
  },
  multiline: {
    minHeight: 96,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
});

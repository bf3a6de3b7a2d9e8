import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { mostTextScale, radius, size, space } from '../../theme/tokens';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` where the choice switches the page below it. */
  role?: 'radio' | 'tab';
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.field }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={role}
            aria-label={option.label}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              chosen && { backgroundColor: colors.card, borderColor: colors.accent },
            ]}
          >
            <Text
              variant="label"
              color={chosen ? 'accent' : 'soft'}
              medium
              maxFontSizeMultiplier={role === 'tab' ? mostTextScale.tight : mostTextScale.reading}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: 'transparent',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components/ui';
import { useTheme } from '../../theme/ThemeProvider';
import { mostTextScale, radius, space } from '../../theme/tokens';

/** A driver's race number, as on the nose of the kart. */
export function NumberPlate({ number }: { number: number | null }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.plate, { backgroundColor: colors.field }]}>
      {number === null ? (
        <Icon name="person-outline" color="accent" size={20} />
      ) : (
        <Text
          color="accent"
          medium
          tabular
          maxFontSizeMultiplier={mostTextScale.tight}
          aria-label={`Number ${number}`}
        >
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    minWidth: 44,
    minHeight: 36,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

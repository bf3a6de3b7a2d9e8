import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../components/ui';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { useOpenImport } from '../import/useOpenImport';

/** Pale blue, because the light theme's accent has a contrast of only 2.8:1 on the navy. */
export function ImportButton(): ReactElement {
  const { colors } = useTheme();
  const openImport = useOpenImport();
  return (
    <Touchable
      aria-label="Import"
      onPress={() => openImport()}
      style={[styles.button, { backgroundColor: colors.softOnHeader }]}
    >
      <Icon name="download-outline" color="header" size={24} />
      <Text variant="heading" color="header">
        Import
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.control,
  },
});

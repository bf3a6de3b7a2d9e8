import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import { useTheme } from '../theme/ThemeProvider';
import { mostTextScale, size, space } from '../theme/tokens';

const TABS = [
  { name: 'Sessions', icon: 'stopwatch' },
  { name: 'Garage', icon: 'construct' },
  { name: 'Circuits', icon: 'map' },
  { name: 'Team', icon: 'people' },
  { name: 'Settings', icon: 'settings' },
] as const;

export function TabStrip({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.strip,
        {
          backgroundColor: colors.card,
          borderColor: colors.hairline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isOpen = state.routes[state.index].name === name;
          const color = isOpen ? 'accent' : 'soft';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isOpen}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isOpen ? icon : `${icon}-outline`} color={color} size={24} />
              <Text
                variant="caption"
                color={color}
                medium={isOpen}
                maxFontSizeMultiplier={mostTextScale.tight}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: size.hairline, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.readableWidth },
  tab: {
    flex: 1,
    minHeight: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
  },
});

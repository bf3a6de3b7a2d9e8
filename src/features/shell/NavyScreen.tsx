import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pageStyles, usePageScroll } from '../../components/ui';
import type { Refresh } from '../../components/ui/usePageScroll';
import { useAccount } from '../../hooks/account/useAccount';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { SyncLine } from './SyncLine';

interface Props {
  header: ReactNode;
  refresh?: Refresh;
  children: ReactNode;
}

/** The frame of Home and Sign in: a navy header that scrolls away with the content. */
export function NavyScreen({ header, refresh, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { user } = useAccount();
  const pageScroll = usePageScroll(refresh);
  const isFocused = useIsFocused();
  const sides = { paddingLeft: left, paddingRight: right };

  return (
    <View style={styles.page}>
      {isFocused && <StatusBar style="light" />}
      <View style={{ height: top, backgroundColor: colors.header }} />
      <KeyboardAwareScrollView
        {...pageScroll}
        contentContainerStyle={[styles.content, { paddingBottom: isTab ? 0 : bottom }]}
        bottomOffset={size.target}
      >
        <View style={[styles.header, sides, { backgroundColor: colors.header }]}>
          <View style={pageStyles.column}>{header}</View>
        </View>
        <View style={sides}>
          <View style={styles.syncLine}>{user && <SyncLine />}</View>
          <View style={pageStyles.column}>{children}</View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: space.sm },
  header: { borderBottomLeftRadius: radius.header, borderBottomRightRadius: radius.header },
  syncLine: { width: '100%', maxWidth: size.readableWidth, alignSelf: 'center' },
});

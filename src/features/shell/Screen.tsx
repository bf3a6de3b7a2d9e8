import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { useTheme } from '../../theme/ThemeProvider';
import { size, space } from '../../theme/tokens';
import { SyncLine } from './SyncLine';
import { BackButton, HomeButton } from './WayBackButtons';

interface Props {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the title bar. */
  actions?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** For content that uses a tablet's whole width. */
  wide?: boolean;
  /** Usually a ScrollBody or a ListBody. */
  children: ReactNode;
}

/** The frame of every screen without the navy header: safe area, title bar and sync status. */
export function Screen({ title, subtitle, actions, footer, wide, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const { user } = useAccount();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={[
        styles.fill,
        {
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
          paddingBottom: isTab ? 0 : bottom,
        },
      ]}
    >
      <View style={!wide && styles.readable}>
        <View style={styles.titleBar}>
          {isTab ? <HomeButton /> : <BackButton />}
          <View style={styles.fill}>
            <Text variant="title" role="heading" numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="label" color="soft" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
        {user && <SyncLine />}
      </View>
      <View style={styles.fill}>{children}</View>
      {Boolean(footer) && (
        <View style={[styles.footerEdge, { borderColor: colors.hairline }]}>
          <View style={[styles.footer, !wide && styles.readable]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: size.readableWidth, alignSelf: 'center' },
  titleBar: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  footerEdge: { borderTopWidth: size.hairline },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});

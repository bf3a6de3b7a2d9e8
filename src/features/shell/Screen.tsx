import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard, Text } from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { mostTextScale, size, space } from '../../theme/tokens';
import { ScreenFooter } from './ScreenFooter';
import { SyncLine } from './SyncLine';
import { BackButton, HomeButton } from './WayBackButtons';

interface Props {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the title bar. */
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
  const { top, left, right, bottom } = useSafeAreaInsets();
  const { user } = useAccount();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);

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
          <View style={[styles.fill, !actions && styles.toGutter]}>
            <Text
              variant="title"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={mostTextScale.headline}
            >
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text
                variant="label"
                color="soft"
                numberOfLines={wide ? 1 : 2}
                maxFontSizeMultiplier={mostTextScale.tight}
              >
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
        {user && <SyncLine />}
      </View>
      <View style={styles.fill}>
        <AboveKeyboard value={footer ? footerHeight : 0}>{children}</AboveKeyboard>
      </View>
      {Boolean(footer) && (
        <ScreenFooter wide={wide} onCover={setFooterHeight}>
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: size.readableWidth, alignSelf: 'center' },
  toGutter: { paddingRight: space.md },
  titleBar: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});

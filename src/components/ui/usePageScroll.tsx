import { RefreshControl, StyleSheet, type ScrollViewProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { size, space } from '../../theme/tokens';

export interface Refresh {
  refreshing: boolean;
  onRefresh: () => void;
}

type PageScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

/** What every scrolling page has: the gutter, a readable width and pull-to-refresh. */
export function usePageScroll(refresh?: Refresh): PageScrollProps {
  const { colors } = useTheme();
  return {
    contentContainerStyle: pageStyles.column,
    keyboardDismissMode: 'interactive',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: refresh && (
      <RefreshControl
        {...refresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}

export const pageStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: size.readableWidth,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
});

import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePageScroll } from '../../components/ui';
import { usePullToRefresh } from '../../hooks/sync/useSync';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';

/** Scrolls the pane no further than it takes to show its children from `top` to `bottom`. */
export const RevealInPane = createContext<((top: number, bottom: number) => void) | null>(null);

interface Props {
  /** Comes first, and scrolls away. */
  above?: ReactNode;
  /** Stays in view while the children scroll under it. */
  heading?: ReactNode;
  /** Whether the children may scroll a part of themselves into view. */
  reveals?: boolean;
  children: ReactNode;
}

/** A scrolling column of Analysis. */
export function Pane({ above, heading, reveals = true, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { refreshControl } = usePageScroll(usePullToRefresh());
  const scroller = useRef<ScrollView>(null);
  const inView = useRef({ y: 0, height: Infinity });
  const [aboveHeight, setAboveHeight] = useState(0);
  const [headingHeight, setHeadingHeight] = useState(0);

  const reveal = useCallback(
    (top: number, bottom: number) => {
      const { y, height } = inView.current;
      const leastY = aboveHeight + headingHeight + bottom - height;
      const mostY = aboveHeight + top;
      scroller.current?.scrollTo({ y: Math.min(Math.max(y, leastY), mostY), animated: false });
    },
    [aboveHeight, headingHeight],
  );

  return (
    <View
      style={styles.pane}
      onLayout={({ nativeEvent }) => (inView.current.height = nativeEvent.layout.height)}
    >
      <ScrollView
        ref={scroller}
        onScroll={({ nativeEvent }) => (inView.current.y = nativeEvent.contentOffset.y)}
        scrollEventThrottle={100}
        refreshControl={refreshControl}
        stickyHeaderIndices={[1]}
        contentContainerStyle={styles.content}
      >
        <View
          style={above !== undefined && styles.above}
          onLayout={({ nativeEvent }) => setAboveHeight(nativeEvent.layout.height)}
        >
          {above}
        </View>
        <View
          style={{ backgroundColor: colors.page }}
          onLayout={({ nativeEvent }) => setHeadingHeight(nativeEvent.layout.height)}
        >
          {heading}
        </View>
        <RevealInPane value={reveals ? reveal : null}>{children}</RevealInPane>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { paddingBottom: space.md },
  above: { gap: space.sm, paddingBottom: space.sm },
});

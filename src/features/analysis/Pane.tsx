import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePageScroll } from '../../components/ui';
import { usePullToRefresh } from '../../hooks/sync/usePullToRefresh';
import { space } from '../../theme/tokens';

/** Scrolls the pane no further than it takes to show its content from `top` to `bottom`. */
export const RevealInPane = createContext<((top: number, bottom: number) => void) | null>(null);

interface Props {
  /** Whether the content may scroll a part of itself into view. */
  reveals?: boolean;
  children: ReactNode;
}

/** A scrolling column of Analysis. */
export function Pane({ reveals = true, children }: Props): ReactElement {
  const { refreshControl } = usePageScroll(usePullToRefresh());
  const scroller = useRef<ScrollView>(null);
  const inView = useRef({ y: 0, height: Infinity });

  const reveal = useCallback((top: number, bottom: number) => {
    const { y, height } = inView.current;
    scroller.current?.scrollTo({ y: Math.min(Math.max(y, bottom - height), top), animated: false });
  }, []);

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
        contentContainerStyle={styles.content}
      >
        <RevealInPane value={reveals ? reveal : null}>{children}</RevealInPane>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { gap: space.sm, paddingBottom: space.md },
});

import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { size } from '../../theme/tokens';
import { usePageScroll, type Refresh } from './usePageScroll';

/** A screen's scrolling content. It keeps the focused field, and its error, above the keyboard. */
export function ScrollBody({
  ref,
  refresh,
  children,
}: {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  refresh?: Refresh;
  children: ReactNode;
}): ReactElement {
  const pageScroll = usePageScroll(refresh);
  return (
    <KeyboardAwareScrollView {...pageScroll} ref={ref} bottomOffset={size.target}>
      {children}
    </KeyboardAwareScrollView>
  );
}

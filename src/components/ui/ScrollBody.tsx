import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { size } from '../../theme/tokens';
import { usePageScroll, type Refresh } from './usePageScroll';

/** A screen's scrolling content. It keeps the focused field, and its error, above the keyboard. */
export function ScrollBody({
  refresh,
  children,
}: {
  refresh?: Refresh;
  children: ReactNode;
}): ReactElement {
  const pageScroll = usePageScroll(refresh);
  return (
    <KeyboardAwareScrollView {...pageScroll} bottomOffset={size.target}>
      {children}
    </KeyboardAwareScrollView>
  );
}

import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { size } from '../../theme/tokens';
import { usePageScroll, type Refresh } from './usePageScroll';

/** The height of whatever rides on top of the keyboard. */
export const AboveKeyboard = createContext(0);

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
  const bottomOffset = useContext(AboveKeyboard) + size.target;
  return (
    <KeyboardAwareScrollView {...pageScroll} ref={ref} bottomOffset={bottomOffset}>
      {children}
    </KeyboardAwareScrollView>
  );
}

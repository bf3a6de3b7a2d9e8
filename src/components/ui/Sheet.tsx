import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/tokens';
import { InsideSheet } from './Input';
import { SheetFrame } from './SheetFrame';
import { SheetTitle } from './SheetTitle';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. Render it to open it: `{asking && <Sheet … />}`. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}
        >
          <SheetTitle title={title} onClose={onClose} />
          <InsideSheet value>{children}</InsideSheet>
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.gutter },
});

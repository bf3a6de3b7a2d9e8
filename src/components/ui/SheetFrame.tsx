import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';

const TALL = ['90%'];

interface Props {
  /** Called when the user drags the sheet away, taps outside it or presses Android's back button. */
  onClose: () => void;
  /** A fixed height, for content whose length changes. Otherwise the sheet fits its content. */
  tall?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is rendered. */
export function SheetFrame({ onClose, tall = false, children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const sheet = modal.current;
    Keyboard.dismiss();
    sheet?.present();
    // The library's own clean-up misses a sheet that hasn't begun to slide in, and a keyboard that
    // closes at the same time interrupts it.
    return () => sheet?.dismiss();
  }, []);

  const onBack = useEffectEvent(onClose);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // A sheet that its owner took away slides out afterwards, and must not close the next one.
  function closeIfStillRendered(): void {
    if (modal.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      stackBehavior="push"
      onDismiss={closeIfStillRendered}
      enableDynamicSizing={!tall}
      snapPoints={tall ? TALL : undefined}
      topInset={insets.top + space.sm}
      keyboardBlurBehavior="restore"
      containerComponent={ModalLayer}
      backdropComponent={Backdrop}
      style={{ marginHorizontal: Math.max(0, (width - size.readableWidth) / 2) }}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: radius.sheet }}
      handleIndicatorStyle={{ backgroundColor: colors.soft }}
    >
      {children}
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver from wandering onto the screen behind. */
function ModalLayer({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessibilityViewIsModal style={styles.layer}>
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

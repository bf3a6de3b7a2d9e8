import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, useWindowDimensions } from 'react-native';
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
    Keyboard.dismiss();
    modal.current?.present();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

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
      backdropComponent={Backdrop}
      style={{ marginHorizontal: Math.max(0, (width - size.readableWidth) / 2) }}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: radius.sheet }}
      handleIndicatorStyle={{ backgroundColor: colors.soft }}
    >
      {children}
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

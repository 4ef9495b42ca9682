import { BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/themes/tokens';

import { SheetBackdrop, SheetBackground, SheetContainer, SheetHandle } from './sheetParts';
import { IsInSheetContext, useRegisterOpenSheet } from './SheetProvider';

const FULL_HEIGHT = ['90%'];

export interface SheetModalProps {
  /** The parent unmounts the sheet in response, which slides it out. */
  onClose(): void;
  /** False keeps the sheet in place, so that `onClose` can ask before it unmounts it. */
  canSwipeToClose?: boolean;
  /** Fixes the height instead of following the content. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function SheetModal({
  onClose,
  canSwipeToClose = true,
  isFullHeight = false,
  children,
}: SheetModalProps): ReactNode {
  const modalRef = useRef<BottomSheetModal>(null);
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useRegisterOpenSheet();

  // Cleared on unmount: the library reports the dismissal later, when another sheet may be open.
  const onCloseRef = useRef<(() => void) | null>(null);
  useLayoutEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      // The library closes an unmounted sheet by itself only once it has begun to open.
      modal?.dismiss();
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={canSwipeToClose}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.md}
      style={{ marginHorizontal: Math.max(0, (width - sizes.readableWidth) / 2) }}
      containerComponent={SheetContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={requestClose}
    >
      <IsInSheetContext value>{children}</IsInSheetContext>
    </BottomSheetModal>
  );
}

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/themes/tokens';

import { AppText } from '../AppText';
import { useBottomInsets } from '../screen/useBottomInsets';
import { SheetModal, type SheetModalProps } from './SheetModal';

interface SheetProps extends SheetModalProps {
  title: string;
}

/** A titled sheet whose content scrolls when it is taller than the screen. */
export function Sheet({ title, children, ...modalProps }: SheetProps): ReactNode {
  const { margin } = useBottomInsets();
  return (
    <SheetModal {...modalProps}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <View style={[styles.content, { paddingBottom: margin }]}>
          <AppText variant="subtitle" role="heading">
            {title}
          </AppText>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: spacing.gutter },
});

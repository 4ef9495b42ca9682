import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/themes/tokens';

interface ChipRowProps {
  /** Scrolls sideways through the gutters instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({ isScrollable = false, children }: ChipRowProps): ReactNode {
  if (!isScrollable) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, flexShrink: 1 },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { alignItems: 'center', gap: 6, paddingHorizontal: spacing.gutter },
});

import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/themes/LayoutContext';
import { spacing } from '@/themes/tokens';

/** Children in equal columns, stacked in a compact layout. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View style={isCompact ? styles.stack : styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={!isCompact && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.md },
  column: { flex: 1 },
});

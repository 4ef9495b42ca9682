import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { spacing } from '@/themes/tokens';

import { HeaderGradient } from './HeaderGradient';

const IsPaneContext = createContext(false);

/** Whether the screen is a pane of a `SplitView`, which then draws the background. */
export function useIsPane(): boolean {
  return useContext(IsPaneContext);
}

interface SplitViewProps {
  sidePane: ReactNode;
  children: ReactNode;
}

export function SplitView({ sidePane, children }: SplitViewProps): ReactNode {
  const styles = useStyles();
  const { sidePaneWidth } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.container,
        { paddingLeft: insets.left, paddingRight: insets.right + spacing.md },
      ]}
    >
      <HeaderGradient />
      <IsPaneContext value>
        <View style={[styles.sidePane, { width: sidePaneWidth }]}>{sidePane}</View>
        <View style={styles.mainPane}>{children}</View>
      </IsPaneContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, flexDirection: 'row', gap: spacing.md, backgroundColor: colors.background },
  sidePane: { paddingLeft: spacing.md },
  mainPane: { flex: 1 },
}));

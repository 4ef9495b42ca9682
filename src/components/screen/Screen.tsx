import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { createStyles } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

import { ScreenFrame, type ScreenChromeProps } from './ScreenFrame';

interface ScreenProps extends ScreenChromeProps {
  /** The panel's content, spaced evenly. */
  children: ReactNode;
}

/** A hero on the gradient with a rounded panel beneath it. For a long list, use `ListScreen`. */
export function Screen({ children, ...chromeProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <ScreenFrame
      {...chromeProps}
      renderBody={({ header, footerHeight, bottomPadding }) => (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xl}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          tabIndex={0}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {header}
          <View style={[styles.panel, { paddingBottom: bottomPadding }]}>
            <View style={styles.overscrollFill} />
            {children}
          </View>
        </KeyboardAwareScrollView>
      )}
    />
  );
}

const OVERSCROLL_HEIGHT = 600;

const useStyles = createStyles(({ colors }) => ({
  scrollView: { flex: 1 },
  content: { flexGrow: 1 },
  panel: {
    flexGrow: 1,
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingTop: 20,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  // A shadow takes no scrollable space, yet hides the gradient when iOS bounces past the end.
  overscrollFill: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    boxShadow: `0 ${OVERSCROLL_HEIGHT / 2}px 0 ${OVERSCROLL_HEIGHT / 2}px ${colors.surface}`,
  },
}));

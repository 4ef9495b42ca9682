import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { radii, sizes, spacing } from '@/themes/tokens';

import { BottomFade } from './BottomFade';
import { HeaderGradient } from './HeaderGradient';
import { SplitView, useIsPane } from './SplitView';
import { useBottomInsets } from './useBottomInsets';

export interface ScreenChromeProps {
  /** A `TopBar`. It stays in place. */
  topBar?: ReactNode;
  /** The content on the gradient. It scrolls away with the panel. */
  hero?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Leaves room for the tab bar. In a wide landscape window, the hero moves beside the panel. */
  isTabRoot?: boolean;
}

export interface ScreenBodyLayout {
  /** The padded hero, or only the space above the panel when the hero is beside it. */
  header: ReactNode;
  footerHeight: number;
  bottomPadding: number;
}

interface ScreenFrameProps extends ScreenChromeProps {
  renderBody(layout: ScreenBodyLayout): ReactNode;
}

/** The background, safe areas, top bar and footer that `Screen` and `ListScreen` share. */
export function ScreenFrame({
  topBar,
  hero,
  footer,
  isTabRoot = false,
  renderBody,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { margin, tabBarClearance } = useBottomInsets();
  const { isWide } = useLayout();
  const { width, height } = useWindowDimensions();
  const isPane = useIsPane();
  const [footerHeight, setFooterHeight] = useState(0);

  const isHeroBeside = isTabRoot && isWide && !isPane && width > height;
  const coversTabBar = isTabRoot && !isHeroBeside;
  const heroView = <View style={hero ? styles.hero : styles.heroSpacer}>{hero}</View>;
  const body = renderBody({
    header: isHeroBeside ? <View style={styles.heroSpacer} /> : heroView,
    footerHeight,
    bottomPadding: spacing.gutter + (footer || coversTabBar ? 0 : margin),
  });

  const column = (
    <View
      style={[
        styles.column,
        !isPane && !(isTabRoot && isWide) && styles.readableWidth,
        { paddingTop: insets.top },
      ]}
    >
      {topBar}
      <View style={styles.body}>{body}</View>
      {footer && (
        <KeyboardStickyView offset={{ opened: margin - spacing.md }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: margin }]}
          >
            <BottomFade />
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      {coversTabBar && (
        <View style={[styles.tabBarBackdrop, { height: tabBarClearance }]}>
          <BottomFade />
        </View>
      )}
    </View>
  );

  if (isPane) return column;
  if (isHeroBeside) {
    const sidePane = (
      <ScrollView style={{ marginTop: insets.top, marginBottom: tabBarClearance }}>
        {heroView}
      </ScrollView>
    );
    return <SplitView sidePane={sidePane}>{column}</SplitView>;
  }
  return (
    <View style={[styles.background, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <HeaderGradient />
      {column}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1 },
  // The panel keeps its rounded top while it scrolls out of view.
  body: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  readableWidth: { alignSelf: 'center', width: '100%', maxWidth: sizes.readableWidth },
  hero: { gap: 10, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: 18 },
  heroSpacer: { height: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    backgroundColor: colors.surface,
  },
  tabBarBackdrop: { backgroundColor: colors.surface },
}));

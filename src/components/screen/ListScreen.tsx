import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { createStyles } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

import { ScreenFrame, type ScreenBodyLayout, type ScreenChromeProps } from './ScreenFrame';

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList);

interface PanelListProps<Row> {
  rows: readonly Row[];
  getRowKey(row: Row): string;
  /** Rows are recycled only within a type. */
  getRowType?(row: Row): string;
  renderRow(row: Row): ReactNode;
  /** The top of the panel. It scrolls away. */
  panelHeader?: ReactNode;
  /** Sits under `panelHeader`, and stays at the top once that has scrolled away. */
  pinnedBar?: ReactNode;
  /** Shown when `rows` is empty. */
  emptyState?: ReactNode;
  /** Shown after the last row. */
  panelFooter?: ReactNode;
}

function PanelList<Row>({
  rows,
  getRowKey,
  getRowType,
  renderRow,
  panelHeader,
  pinnedBar,
  emptyState,
  panelFooter,
  header,
  bottomPadding,
}: PanelListProps<Row> & ScreenBodyLayout): ReactNode {
  const styles = useStyles();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [pinnedBarHeight, setPinnedBarHeight] = useState(0);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const followHeaderStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, headerHeight - scrollOffset.get()) }],
  }));
  // `createAnimatedComponent` drops the list's type parameter.
  const List = AnimatedFlashList as unknown as ComponentType<FlashListProps<Row>>;

  return (
    <View style={styles.container}>
      <View style={styles.backgroundClip}>
        <Animated.View style={[styles.panelBackground, followHeaderStyle]} />
      </View>
      <List
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={({ item }) => <View style={styles.gutter}>{renderRow(item)}</View>}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        tabIndex={0}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={{ paddingBottom: pinnedBar ? pinnedBarHeight : 0 }}>
            <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
              {header}
              <View style={styles.panelHeader}>{panelHeader}</View>
            </View>
          </View>
        }
        ListFooterComponent={
          <View style={[styles.gutter, { paddingBottom: bottomPadding }]}>
            {rows.length === 0 && emptyState}
            {panelFooter}
          </View>
        }
      />
      {/* An overlay, because FlashList's sticky header is a second copy that loses input focus. */}
      {pinnedBar && (
        <Animated.View
          onLayout={(event) => setPinnedBarHeight(event.nativeEvent.layout.height)}
          style={[styles.pinnedBar, followHeaderStyle]}
        >
          {pinnedBar}
        </Animated.View>
      )}
    </View>
  );
}

/** A `Screen` whose panel is a virtualized list. */
export function ListScreen<Row>({
  topBar,
  hero,
  footer,
  isTabRoot,
  ...listProps
}: ScreenChromeProps & PanelListProps<Row>): ReactNode {
  return (
    <ScreenFrame
      topBar={topBar}
      hero={hero}
      footer={footer}
      isTabRoot={isTabRoot}
      renderBody={(layout) => <PanelList {...listProps} {...layout} />}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  backgroundClip: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // One point higher than the header's end, so that rounding leaves no seam.
  panelBackground: {
    position: 'absolute',
    top: -1,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.surface,
  },
  gutter: { paddingHorizontal: spacing.gutter },
  panelHeader: {
    minHeight: radii.panel,
    paddingHorizontal: spacing.gutter,
    paddingTop: 10,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  pinnedBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: 2,
    backgroundColor: colors.surface,
  },
}));

import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { durationsMs, radii } from '@/themes/tokens';

const MAX_LABEL_WIDTH = 120;
/** The icon, gap and padding of a tab that shows its label. */
const LABELLED_TAB_CHROME_WIDTH = 48;

/** An upper estimate. A Chinese or Japanese character is twice as wide as a Latin one. */
function estimateLabelledWidth(label: string): number {
  const wideCount = label.match(/[\u3000-\u9FFF]/g)?.length ?? 0;
  return LABELLED_TAB_CHROME_WIDTH + (label.length + wideCount) * 7;
}

/** Widens on mount, which pushes the neighbouring tabs aside. */
function TabLabel({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  const maxWidth = useSharedValue(0);
  useEffect(() => {
    maxWidth.set(withTiming(MAX_LABEL_WIDTH, { duration: durationsMs.tab }));
  }, [maxWidth]);
  const widthStyle = useAnimatedStyle(() => ({ maxWidth: maxWidth.get() }));
  return (
    <Animated.View style={[styles.label, widthStyle]}>
      <AppText
        variant="label"
        color="primary"
        numberOfLines={1}
        ellipsizeMode="clip"
        maxFontSizeMultiplier={1}
      >
        {label}
      </AppText>
    </Animated.View>
  );
}

interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  /** The width that the other tabs leave. A label that needs more is left out. */
  availableWidth: number;
  /** What the badge means, for screen readers. Without it there is no badge. */
  badgeLabel?: string;
  onPress(): void;
}

export function TabButton({
  label,
  icon,
  isSelected,
  availableWidth,
  badgeLabel,
  onPress,
}: TabButtonProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const showsLabel = isSelected && !isCompact && estimateLabelledWidth(label) <= availableWidth;
  return (
    <Touchable
      label={badgeLabel ? `${label}, ${badgeLabel}` : label}
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab, showsLabel && styles.labelledTab]}
    >
      <View>
        <Icon name={icon} size={22} color={isSelected ? 'primary' : 'onSurfaceMuted'} />
        {badgeLabel && <View style={styles.badge} />}
      </View>
      {showsLabel && <TabLabel label={label} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tab: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    borderRadius: radii.full,
  },
  labelledTab: { flexShrink: 1, paddingHorizontal: 10 },
  label: { flexShrink: 1, overflow: 'hidden' },
  selectedTab: { backgroundColor: colors.primaryMuted },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
}));

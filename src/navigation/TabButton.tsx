import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { durationsMs, radii, sizes, spacing } from '@/themes/tokens';

const LABELLED_FLEX_GROW = 2.6;

interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  /** What the badge means, for screen readers. Without it there is no badge. */
  badgeLabel?: string;
  onPress(): void;
}

export function TabButton({
  label,
  icon,
  isSelected,
  badgeLabel,
  onPress,
}: TabButtonProps): ReactNode {
  const styles = useStyles();
  const showsLabel = !useLayout().isCompact && isSelected;
  const widthStyle = useAnimatedStyle(() => ({
    flexGrow: withTiming(showsLabel ? LABELLED_FLEX_GROW : 1, { duration: durationsMs.tab }),
  }));
  return (
    <Animated.View style={[styles.slot, widthStyle]}>
      <Touchable
        label={badgeLabel ? `${label}, ${badgeLabel}` : label}
        role="tab"
        aria-selected={isSelected}
        onPress={onPress}
        style={[styles.tab, isSelected && styles.selectedTab]}
      >
        <View>
          <Icon name={icon} size={22} color={isSelected ? 'primary' : 'onSurfaceMuted'} />
          {badgeLabel && <View style={styles.badge} />}
        </View>
        {showsLabel && (
          <AppText variant="label" color="primary" numberOfLines={1} maxFontSizeMultiplier={1}>
            {label}
          </AppText>
        )}
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: { flexBasis: 0, minWidth: sizes.touchTarget },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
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

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { useBottomInsets } from '@/components/screen/useBottomInsets';
import { Touchable } from '@/components/Touchable';
import { useReadyEntryCount } from '@/hooks/useReadyEntryCount';
import type { TabParams } from '@/routes';
import { useLayout } from '@/themes/LayoutContext';
import { createStyles, useTheme } from '@/themes/ThemeContext';
import { radii, sizes, spacing } from '@/themes/tokens';

import { TabButton } from './TabButton';

const BAR_PADDING = 7;

const TABS = {
  Items: {
    icon: 'view-grid-outline',
    labelKey: 'tabs.items',
    add: { route: 'ItemEditor', labelKey: 'tabs.addItem' },
  },
  CoolingOff: {
    icon: 'timer-sand',
    labelKey: 'tabs.coolingOff',
    add: { route: 'CoolingEditor', labelKey: 'tabs.addEntry' },
  },
  Insights: { icon: 'chart-line', labelKey: 'tabs.insights', add: null },
  Settings: { icon: 'cog-outline', labelKey: 'tabs.settings', add: null },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { isWide, sidePaneWidth } = useLayout();
  const { margin } = useBottomInsets();
  const readyEntryCount = useReadyEntryCount();
  const tabNames = state.routeNames as (keyof TabParams)[];
  const selectedName = tabNames[state.index] ?? 'Items';
  const { add } = TABS[selectedName];
  const [barWidth, setBarWidth] = useState(0);
  const availableWidth = barWidth - 2 * BAR_PADDING - (tabNames.length - 1) * sizes.touchTarget;

  return (
    <View
      style={[
        styles.container,
        { bottom: margin },
        isWide
          ? { left: insets.left + spacing.md, width: sidePaneWidth - spacing.md }
          : styles.centered,
      ]}
    >
      <View onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)} style={styles.bar}>
        <BlurView intensity={30} tint={colorScheme} style={styles.blur} />
        <View role="tablist" style={styles.tabs}>
          {tabNames.map((name) => (
            <TabButton
              key={name}
              label={t(TABS[name].labelKey)}
              icon={TABS[name].icon}
              isSelected={name === selectedName}
              availableWidth={availableWidth}
              badgeLabel={
                name === 'CoolingOff' && readyEntryCount > 0
                  ? t('tabs.readyCount', { count: readyEntryCount })
                  : undefined
              }
              onPress={() => {
                playSelectionHaptic();
                navigation.navigate(name);
              }}
            />
          ))}
        </View>
      </View>
      {add && (
        <Touchable
          label={t(add.labelKey)}
          onPress={() => navigation.navigate(add.route)}
          style={styles.addButton}
        >
          <Icon name="plus" color="onPrimary" size={28} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  centered: { alignSelf: 'center', width: '100%', maxWidth: sizes.readableWidth },
  bar: { flex: 1, borderRadius: radii.full, boxShadow: `0 8px 20px ${colors.shadow}` },
  blur: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: radii.full },
  tabs: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.tabBar,
    paddingHorizontal: BAR_PADDING,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.tabBar,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
}));

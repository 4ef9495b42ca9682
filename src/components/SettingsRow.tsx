import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { sizes, spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { CheckCircle } from './CheckCircle';
import { Icon, type IconName } from './Icon';
import { SplitRow } from './SplitRow';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  label: string;
  icon?: IconName;
  description?: string;
  value?: string;
  badge?: string;
  isDestructive?: boolean;
  /** How the row shows `isChecked`: as a switch, or as a check mark for one choice of several. */
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  isChecked?: boolean;
  /** Without it the row only displays its value. */
  onPress?(): void;
}

export function SettingsRow({
  label,
  icon,
  description,
  value,
  badge,
  isDestructive = false,
  role = 'button',
  isChecked,
  onPress,
}: SettingsRowProps): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const accessibilityLabel = [label, value, badge, description].filter(Boolean).join(', ');
  const content = (
    <>
      {icon && !hasLargeText && (
        <View style={styles.iconTile}>
          <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} size={18} />
        </View>
      )}
      <View style={styles.text}>
        <SplitRow>
          <AppText variant="input" color={isDestructive ? 'danger' : 'onSurface'}>
            {label}
          </AppText>
          {!!value && <AppText color="onSurfaceMuted">{value}</AppText>}
          {badge && <Badge label={badge} tone="warning" />}
        </SplitRow>
        {!!description && (
          <AppText variant="caption" color="onSurfaceMuted">
            {description}
          </AppText>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {role === 'button' && <Icon name="chevron-right" color="onSurfaceMuted" />}
      {role === 'switch' && <Toggle isOn={isChecked === true} />}
      {(role === 'radio' || role === 'checkbox') && <CheckCircle isChecked={isChecked === true} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.settingsRow,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  iconTile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1, gap: 1 },
}));

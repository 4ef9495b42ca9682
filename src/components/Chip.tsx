import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/themes/ThemeContext';
import { radii, sizes, spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  /** `radio` is one choice of several, and `checkbox` toggles by itself. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isOnGradient?: boolean;
  isLabelHidden?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  isOnGradient = false,
  isLabelHidden = false,
  icon,
  trailingIcon,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'onSurface';
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isOnGradient && styles.glass, isSelected && styles.selected]}>
        {icon && <Icon name={icon} color={color} size={isLabelHidden ? 20 : 16} />}
        {!isLabelHidden && (
          <AppText variant={isSelected ? 'labelStrong' : 'label'} color={color}>
            {label}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} color={color} size={18} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  glass: { backgroundColor: colors.glass, borderColor: colors.glassBorder },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));

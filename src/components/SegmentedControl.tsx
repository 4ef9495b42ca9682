import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !hasLargeText && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !hasLargeText && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant={isSelected ? 'labelStrong' : 'label'}
              color={isSelected ? 'onPrimary' : 'onSurface'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { padding: 3, borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  row: { flexDirection: 'row' },
  segment: { justifyContent: 'center', padding: spacing.sm, borderRadius: radii.group },
  equalWidth: { flex: 1 },
  selected: { backgroundColor: colors.primary },
}));

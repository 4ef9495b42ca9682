import type { ReactNode } from 'react';

import type { CalendarDate } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useNativeComponents } from '@/services/ServicesContext';
import { useTheme } from '@/themes/ThemeContext';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useInputStyles } from './useInputStyles';

interface DateInputProps {
  label: string;
  value: CalendarDate;
  onChange(date: CalendarDate): void;
  isInvalid?: boolean;
}

export function DateInput({
  label,
  value,
  onChange,
  isInvalid = false,
}: DateInputProps): ReactNode {
  const styles = useInputStyles();
  const { colors, colorScheme } = useTheme();
  const { locale, formatDate } = useFormatters();
  const { DatePicker } = useNativeComponents();
  return (
    <DatePicker
      label={label}
      value={value}
      locale={locale}
      colorScheme={colorScheme}
      accentColor={colors.primary}
      onChange={onChange}
    >
      {(openPicker) => (
        <Touchable
          label={`${label}: ${formatDate(value)}`}
          onPress={openPicker}
          style={[styles.box, isInvalid && styles.invalid]}
        >
          <AppText variant="input" style={styles.valueText}>
            {formatDate(value)}
          </AppText>
          <Icon name="calendar-blank-outline" color="onSurfaceMuted" />
        </Touchable>
      )}
    </DatePicker>
  );
}

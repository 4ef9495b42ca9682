import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { toCalendarDate, toLocalInstant } from '@/domain/dates';
import type { DatePickerProps } from '@/services/types';

// Midnight does not exist on the days when some time zones start daylight saving time.
const NOON = 12;

/** Android shows a dialog. iOS expands a calendar below the field: it has no modal over a sheet. */
export function DatePicker({
  label,
  value,
  locale,
  colorScheme,
  accentColor,
  onChange,
  children,
}: DatePickerProps): ReactNode {
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const pickerProps = {
    mode: 'date' as const,
    value: toLocalInstant(value, NOON),
    onValueChange: (_event: unknown, date: Date) => onChange(toCalendarDate(date)),
  };

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsCalendarVisible(!isCalendarVisible);
  }

  return (
    <View>
      {children(openPicker)}
      {isCalendarVisible && (
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={label}
          accentColor={accentColor}
          display="inline"
          locale={locale}
          style={styles.calendar}
          themeVariant={colorScheme}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });

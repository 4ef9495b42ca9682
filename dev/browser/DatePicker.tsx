import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

import { LIMITS } from '@/domain/limits';
import type { DatePickerProps } from '@/services/types';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  pointerEvents: 'none',
};

/** Opens the browser's calendar from an invisible date input that covers the field. */
export function DatePicker({
  label,
  value,
  colorScheme,
  onChange,
  children,
}: DatePickerProps): ReactNode {
  const [input, setInput] = useState<HTMLInputElement | null>(null);
  return (
    <View>
      {children(() => input?.showPicker())}
      <input
        ref={setInput}
        type="date"
        aria-label={label}
        tabIndex={-1}
        min={LIMITS.earliestDate}
        max={LIMITS.latestDate}
        value={value}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{ ...INPUT_STYLE, colorScheme }}
      />
    </View>
  );
}

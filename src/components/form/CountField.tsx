import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseCount } from '@/domain/counts';
import type { TrackingMode } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';
import { spacing } from '@/themes/tokens';

import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface CountFieldProps extends TextFieldProps {
  unit: TrackingMode;
  presets: readonly number[];
}

/** A number of days or uses, typed or picked from `presets`. */
export function CountField({ unit, presets, ...fieldProps }: CountFieldProps): ReactNode {
  const { t } = useTranslation();
  const { locale, formatNumber } = useFormatters();
  const { value, setValue } = useFormField(fieldProps.name);
  const count = parseCount(value, locale);
  return (
    <View style={styles.container}>
      <TextField inputMode="numeric" selectTextOnFocus {...fieldProps} />
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={formatNumber(preset)}
            accessibilityLabel={t(`units.${unit}.count`, { count: preset })}
            role="radio"
            isSelected={preset === count}
            onPress={() => setValue(String(preset))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { getCurrencyAffix } from '@/domain/numberFormats';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useLayout, useTypeStyle } from '@/themes/LayoutContext';
import { createStyles, useTheme } from '@/themes/ThemeContext';
import { sizes, spacing } from '@/themes/tokens';

import { AppText } from '../AppText';
import { useFittedWidth } from '../useFittedWidth';
import { CurrencyField } from './CurrencyField';
import { FieldMessage } from './FieldMessage';
import { useFormField } from './useFormField';

/** The large input on the gradient for the Formik fields `price` and `currency`. */
export function PriceHeroField({ autoFocus }: { autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { colors, colorScheme } = useTheme();
  const { hasLargeText } = useLayout();
  const styles = useStyles();
  const price = useFormField('price');
  const affix = getCurrencyAffix(locale, useFormField('currency').value);
  // A trailing symbol would sit at the far end of the input, next to the currency chip.
  const prefix = affix.position === 'prefix' ? affix.text : '';
  const { shrinkFactor, onLayout } = useFittedWidth(`${prefix}${price.value}0`, 'amountLarge');
  const { style, maxFontSizeMultiplier } = useTypeStyle('amountLarge', shrinkFactor);

  return (
    <View>
      <AppText variant="label">{t('common.price')}</AppText>
      <View style={hasLargeText ? styles.stack : styles.row}>
        <View onLayout={onLayout} style={styles.amount}>
          <AppText
            aria-hidden
            variant="amountLarge"
            color="headline"
            shrinkFactor={shrinkFactor}
            style={styles.prefix}
          >
            {prefix}
          </AppText>
          <TextInput
            aria-label={t('common.price')}
            value={price.value}
            onChangeText={price.setValue}
            autoFocus={autoFocus}
            inputMode="decimal"
            placeholder="0"
            placeholderTextColor={colors.onSurfaceMuted}
            cursorColor={colors.primary}
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={[styles.input, { ...style, lineHeight: undefined }]}
          />
        </View>
        <CurrencyField isOnGradient />
      </View>
      <FieldMessage error={price.error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: { alignItems: 'flex-start' },
  amount: { flexGrow: 1, flexShrink: 1, width: '100%', flexDirection: 'row', alignItems: 'center' },
  prefix: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    padding: 0,
    color: colors.headline,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroFigure } from '@/components/screen/HeroFigure';
import { divideAmount } from '@/domain/money';
import { useFormatters } from '@/i18n/LocaleProvider';

import { parseCalculatorInput, type CalculatorValues } from './calculatorForm';

const NO_RESULT = '—';

export function CalculatorResult({ entryName }: { entryName?: string }): ReactNode {
  const { t } = useTranslation();
  const { locale, formatUnitCost } = useFormatters();
  const { values } = useFormikContext<CalculatorValues>();
  const { price, expectedCount } = parseCalculatorInput(values, locale);

  function describeResult(): { figure: string; caption: string } {
    if (price === null) return { figure: NO_RESULT, caption: t('calculator.needsPrice') };
    if (expectedCount === null) {
      return { figure: NO_RESULT, caption: t(`calculator.needsCount.${values.mode}`) };
    }
    return {
      figure: formatUnitCost(divideAmount(price, expectedCount), values.currency),
      caption: t(`units.${values.mode}.per`),
    };
  }

  return (
    <View collapsable={false} aria-live="polite">
      <HeroFigure
        label={entryName ? t('calculator.resultFor', { name: entryName }) : t('calculator.result')}
        {...describeResult()}
      />
    </View>
  );
}

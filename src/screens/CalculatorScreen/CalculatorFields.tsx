import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ChipRow';
import { AmountField } from '@/components/form/AmountField';
import { CountField } from '@/components/form/CountField';
import { CurrencyField } from '@/components/form/CurrencyField';
import { TrackingModeControl } from '@/components/TrackingModeControl';
import { UnitCostScenarios } from '@/components/UnitCostScenarios';
import { EXPECTED_COUNT_PRESETS, listScenarioCounts } from '@/domain/calculator';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useLayout } from '@/themes/LayoutContext';

import { parseCalculatorInput, type CalculatorValues } from './calculatorForm';

export function CalculatorFields(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { hasLargeText } = useLayout();
  const { values, setFieldValue } = useFormikContext<CalculatorValues>();
  const { currency, mode } = values;
  const { price, expectedCount } = parseCalculatorInput(values, locale);

  return (
    <>
      <AmountField
        name="price"
        label={t('common.price')}
        currency={currency}
        placeholder="0"
        trailingButton={!hasLargeText && <CurrencyField />}
      />
      {hasLargeText && (
        <ChipRow>
          <CurrencyField />
        </ChipRow>
      )}
      <TrackingModeControl value={mode} onChange={(value) => void setFieldValue('mode', value)} />
      <CountField
        name="expectedCount"
        label={t(`calculator.expected.${mode}`)}
        unit={mode}
        presets={EXPECTED_COUNT_PRESETS[mode]}
      />
      {price !== null && expectedCount !== null && (
        <UnitCostScenarios
          title={t(`calculator.scenarios.${mode}`)}
          price={price}
          currency={currency}
          mode={mode}
          counts={listScenarioCounts(expectedCount)}
          emphasizedCount={expectedCount}
        />
      )}
    </>
  );
}

import { Formik, type FormikHelpers } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { readAmount } from '@/domain/formValues';
import { toAmountText } from '@/domain/money';
import { useSettings } from '@/hooks/useSettings';
import { useFormatters } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/routes';
import { selectCoolingEntry } from '@/store/coolingSelectors';
import { useAppSelector } from '@/store/hooks';

import { CalculatorFields } from './CalculatorFields';
import { buildCalculatorSchema, type CalculatorValues } from './calculatorForm';
import { CalculatorResult } from './CalculatorResult';

export function CalculatorScreen({ navigation, route }: ScreenProps<'Calculator'>): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { defaultCurrency } = useSettings();
  const entry = useAppSelector((state) => selectCoolingEntry(state, route.params?.entryId ?? ''));

  const initialValues: CalculatorValues = {
    price: entry ? toAmountText(entry.price, { locale, currency: entry.currency }) : '',
    currency: entry?.currency ?? defaultCurrency,
    mode: 'use',
    expectedCount: '30',
  };

  function openEntryEditor(
    { price, currency }: CalculatorValues,
    form: FormikHelpers<CalculatorValues>,
  ): void {
    navigation.navigate('CoolingEditor', {
      price: readAmount(price, { locale, currency }),
      currency,
    });
    form.setSubmitting(false);
  }

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={buildCalculatorSchema(locale)}
      onSubmit={openEntryEditor}
    >
      <Screen
        topBar={<TopBar title={t('settings.calculator')} onBack={navigation.goBack} />}
        hero={<CalculatorResult entryName={entry?.name} />}
        footer={!entry && <SubmitButton label={t('tabs.addEntry')} icon="timer-sand" />}
      >
        <CalculatorFields />
      </Screen>
    </Formik>
  );
}

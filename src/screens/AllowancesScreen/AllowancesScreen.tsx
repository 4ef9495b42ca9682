import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { CurrencySheet } from '@/components/sheet/CurrencySheet';
import type { CurrencyCode } from '@/domain/records';
import { useSettings } from '@/hooks/useSettings';
import { useFormatters } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/routes';
import { useAppSelector } from '@/store/hooks';
import { selectItemCurrencies } from '@/store/itemSelectors';
import { selectAllowances } from '@/store/settingsSelectors';

import { AllowanceSheet } from './AllowanceSheet';

export function AllowancesScreen({ navigation }: ScreenProps<'Allowances'>): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { defaultCurrency } = useSettings();
  const itemCurrencies = useAppSelector(selectItemCurrencies);
  const allowances = useAppSelector(selectAllowances);
  const [editedCurrency, setEditedCurrency] = useState<CurrencyCode | null>(null);
  const [isPickingCurrency, setIsPickingCurrency] = useState(false);

  const amounts = new Map(
    allowances.map(({ currency, monthlyAmount }) => [
      currency,
      formatAmount(monthlyAmount, currency),
    ]),
  );
  const currencies = [...new Set([defaultCurrency, ...amounts.keys(), ...itemCurrencies])];

  return (
    <Screen
      topBar={<TopBar title={t('allowance.title')} onBack={navigation.goBack} />}
      hero={<AppText color="onGradient">{t('allowance.explanation')}</AppText>}
    >
      <SettingsGroup title={t('allowance.byCurrency')}>
        {currencies.map((currency) => (
          <SettingsRow
            key={currency}
            icon="wallet-outline"
            label={currency}
            value={amounts.get(currency) ?? t('allowance.notSet')}
            onPress={() => setEditedCurrency(currency)}
          />
        ))}
      </SettingsGroup>
      <Button
        label={t('allowance.otherCurrency')}
        icon="plus"
        variant="secondary"
        onPress={() => setIsPickingCurrency(true)}
      />
      {isPickingCurrency && (
        <CurrencySheet
          value={null}
          onSelect={setEditedCurrency}
          onClose={() => setIsPickingCurrency(false)}
        />
      )}
      {editedCurrency && (
        <AllowanceSheet currency={editedCurrency} onClose={() => setEditedCurrency(null)} />
      )}
    </Screen>
  );
}

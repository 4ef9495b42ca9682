import type { CurrencyCode } from '@/domain/records';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';

import { useSettings } from './useSettings';

interface CurrencySelection {
  /** The props of `CurrencyTabs`. The default currency comes first. */
  currencies: readonly CurrencyCode[];
  selectedCurrency: CurrencyCode;
  onSelect(currency: CurrencyCode): void;
}

/** The stored currency tab if it is one of `currenciesInUse`, otherwise the first of them. */
export function useSelectedCurrency(currenciesInUse: readonly CurrencyCode[]): CurrencySelection {
  const dispatch = useAppDispatch();
  const { defaultCurrency } = useSettings();
  const storedCurrency = useAppSelector((state) => state.preferences.selectedCurrency);
  const currencies = [
    ...currenciesInUse.filter((currency) => currency === defaultCurrency),
    ...currenciesInUse.filter((currency) => currency !== defaultCurrency),
  ];
  return {
    currencies,
    selectedCurrency:
      currencies.find((currency) => currency === storedCurrency) ??
      currencies[0] ??
      defaultCurrency,
    onSelect: (selectedCurrency) => dispatch(preferencesChanged({ selectedCurrency })),
  };
}

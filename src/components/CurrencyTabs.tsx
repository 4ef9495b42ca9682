import type { ReactNode } from 'react';

import type { CurrencyCode } from '@/domain/records';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface CurrencyTabsProps {
  currencies: readonly CurrencyCode[];
  selectedCurrency: CurrencyCode;
  onSelect(currency: CurrencyCode): void;
}

export function CurrencyTabs({
  currencies,
  selectedCurrency,
  onSelect,
}: CurrencyTabsProps): ReactNode {
  return (
    <ChipRow>
      {currencies.map((currency) => (
        <Chip
          key={currency}
          label={currency}
          role="radio"
          isOnGradient
          isSelected={currency === selectedCurrency}
          onPress={() => onSelect(currency)}
        />
      ))}
    </ChipRow>
  );
}

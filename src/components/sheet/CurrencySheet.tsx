import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '@/domain/currencies';
import { getCurrencyAffix } from '@/domain/numberFormats';
import type { CurrencyCode } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search';
import { useFormatters } from '@/i18n/LocaleProvider';

import { SettingsRow } from '../SettingsRow';
import { SearchSheet } from './SearchSheet';

const COMMON_CURRENCIES = [
  'USD',
  'EUR',
  'GBP',
  'JPY',
  'CNY',
  'CAD',
  'AUD',
  'CHF',
  'BRL',
  'MXN',
  'INR',
];

interface CurrencyOption {
  code: CurrencyCode;
  name: string;
  searchText: string;
}

/** Every currency: `firstCodes`, then the common ones, then the rest by code. */
function listCurrencyOptions(
  locale: string,
  firstCodes: readonly CurrencyCode[],
): CurrencyOption[] {
  const englishNames = new Map(CURRENCIES.map(({ code, englishName }) => [code, englishName]));
  return [...new Set([...firstCodes, ...COMMON_CURRENCIES, ...englishNames.keys()])].map((code) => {
    const englishName = englishNames.get(code) ?? code;
    const localName = getCurrencyAffix(locale, code, 'name').text;
    // `Intl` gives the code itself for a currency that it has no name for.
    const name =
      localName === code ? englishName : localName.charAt(0).toUpperCase() + localName.slice(1);
    return { code, name, searchText: normalizeSearchText(`${code} ${name} ${englishName}`) };
  });
}

interface CurrencySheetProps {
  title?: string;
  value: CurrencyCode | null;
  onSelect(currency: CurrencyCode): void;
  /** Also called before `onSelect`. */
  onClose(): void;
}

export function CurrencySheet({ title, value, onSelect, onClose }: CurrencySheetProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const options = useMemo(() => listCurrencyOptions(locale, value ? [value] : []), [locale, value]);
  return (
    <SearchSheet
      title={title ?? t('currency.title')}
      searchLabel={t('currency.search')}
      findOptions={(terms) =>
        options.filter(({ searchText }) => terms.every((term) => searchText.includes(term)))
      }
      getOptionKey={({ code }) => code}
      renderOption={({ code, name }) => (
        <SettingsRow
          label={name}
          value={code}
          role="radio"
          isChecked={code === value}
          onPress={() => {
            onClose();
            onSelect(code);
          }}
        />
      )}
      onClose={onClose}
    />
  );
}

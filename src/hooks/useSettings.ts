import { FALLBACK_CURRENCY, isCurrencyCode } from '@/domain/currencies';
import { SYSTEM_LANGUAGE } from '@/domain/records';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settingsSelectors';
import { changeSettings, type SettingsFields } from '@/store/settingsThunks';

interface EffectiveSettings extends SettingsFields {
  saveSettings(changes: Partial<SettingsFields>): void;
}

/** The synced settings, or the device's defaults until the user changes one. */
export function useSettings(): EffectiveSettings {
  const dispatch = useAppDispatch();
  const stored = useAppSelector(selectSettings);
  const { currencyCode } = useServices().deviceLocale;
  const regionCurrency =
    currencyCode && isCurrencyCode(currencyCode) ? currencyCode : FALLBACK_CURRENCY;
  const settings = {
    language: stored?.language ?? SYSTEM_LANGUAGE,
    defaultCurrency: stored?.defaultCurrency ?? regionCurrency,
  };
  return { ...settings, saveSettings: (changes) => dispatch(changeSettings(changes, settings)) };
}

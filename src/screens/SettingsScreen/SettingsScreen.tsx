import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { TabHeading } from '@/components/screen/TabHeading';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { ChoiceSheet } from '@/components/sheet/ChoiceSheet';
import { CurrencySheet } from '@/components/sheet/CurrencySheet';
import { toCalendarDate } from '@/domain/dates';
import { SYSTEM_LANGUAGE } from '@/domain/records';
import { usePlusBadge } from '@/hooks/usePlusBadge';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { LOCALE_CHOICES } from '@/i18n/languages';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useRelativeDate } from '@/i18n/useRelativeDate';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { APPEARANCES, preferencesChanged } from '@/store/preferencesSlice';
import { selectAllowances } from '@/store/settingsSelectors';

import { CloudSyncRow } from './CloudSyncRow';
import { PlusCard } from './PlusCard';

function MoneySettings(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const navigation = useNavigation();
  const { defaultCurrency, saveSettings } = useSettings();
  const allowances = useAppSelector(selectAllowances);
  const [isPickingCurrency, setIsPickingCurrency] = useState(false);
  const allowanceText = allowances
    .map(({ monthlyAmount, currency }) => formatAmount(monthlyAmount, currency))
    .join(' · ');

  return (
    <>
      <SettingsGroup title={t('settings.money')}>
        <SettingsRow
          icon="cash-multiple"
          label={t('settings.defaultCurrency')}
          value={defaultCurrency}
          onPress={() => setIsPickingCurrency(true)}
        />
        <SettingsRow
          icon="wallet-outline"
          label={t('allowance.title')}
          value={allowanceText || t('allowance.notSet')}
          onPress={() => navigation.navigate('Allowances')}
        />
        <SettingsRow
          icon="calculator-variant-outline"
          label={t('settings.calculator')}
          onPress={() => navigation.navigate('Calculator')}
        />
      </SettingsGroup>
      {isPickingCurrency && (
        <CurrencySheet
          title={t('settings.defaultCurrency')}
          value={defaultCurrency}
          onSelect={(currency) => saveSettings({ defaultCurrency: currency })}
          onClose={() => setIsPickingCurrency(false)}
        />
      )}
    </>
  );
}

function DataSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plusBadge = usePlusBadge();
  const formatRelativeDate = useRelativeDate(useToday(), 'monthDay');
  const lastBackupAt = useAppSelector((state) => state.preferences.lastBackupAt);
  return (
    <SettingsGroup title={t('settings.data')}>
      <CloudSyncRow />
      <SettingsRow
        icon="backup-restore"
        label={t('settings.backup')}
        value={
          lastBackupAt ? formatRelativeDate(toCalendarDate(lastBackupAt)) : t('settings.noBackup')
        }
        onPress={() => navigation.navigate('Backup')}
      />
      <SettingsRow
        icon="tray-arrow-up"
        label={t('settings.export')}
        badge={plusBadge}
        onPress={() => navigation.navigate('Export')}
      />
      <SettingsRow
        icon="tray-arrow-down"
        label={t('settings.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </SettingsGroup>
  );
}

function AppSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plusBadge = usePlusBadge();
  const dispatch = useAppDispatch();
  const { language } = useSettings();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const [isPickingAppearance, setIsPickingAppearance] = useState(false);
  const languageName = LOCALE_CHOICES.find(({ tag }) => tag === language)?.name ?? language;

  return (
    <>
      <SettingsGroup title={t('settings.app')}>
        <SettingsRow
          icon="translate"
          label={t('language.title')}
          value={language === SYSTEM_LANGUAGE ? t('language.system') : languageName}
          onPress={() => navigation.navigate('Language')}
        />
        <SettingsRow
          icon="theme-light-dark"
          label={t('settings.appearance')}
          value={t(`settings.appearances.${appearance}`)}
          onPress={() => setIsPickingAppearance(true)}
        />
        <SettingsRow
          icon="widgets-outline"
          label={t('settings.widgets')}
          badge={plusBadge}
          onPress={() => navigation.navigate('Widgets')}
        />
        <SettingsRow
          icon="shield-lock-outline"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingsRow
          icon="information-outline"
          label={t('settings.version')}
          value={Constants.expoConfig?.version}
        />
      </SettingsGroup>
      {isPickingAppearance && (
        <ChoiceSheet
          title={t('settings.appearance')}
          choices={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={appearance}
          onSelect={(value) => dispatch(preferencesChanged({ appearance: value }))}
          onClose={() => setIsPickingAppearance(false)}
        />
      )}
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      isTabRoot
      hero={
        <>
          <TabHeading title={t('tabs.settings')} />
          <PlusCard />
        </>
      }
    >
      <MoneySettings />
      <DataSettings />
      <AppSettings />
    </Screen>
  );
}

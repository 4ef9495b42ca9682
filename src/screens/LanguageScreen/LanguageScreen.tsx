import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { HeroFigure } from '@/components/screen/HeroFigure';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { SYSTEM_LANGUAGE } from '@/domain/records';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { LOCALE_CHOICES } from '@/i18n/languages';
import { useFormatters } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/routes';

const EXAMPLE_AMOUNT = '12345.6';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactNode {
  const { t } = useTranslation();
  const { formatUnitCost, formatDate } = useFormatters();
  const { language, defaultCurrency, saveSettings } = useSettings();
  const today = useToday();
  const choices = [{ tag: SYSTEM_LANGUAGE, name: t('language.system') }, ...LOCALE_CHOICES];

  return (
    <Screen
      topBar={<TopBar title={t('language.title')} onBack={navigation.goBack} />}
      hero={
        <HeroFigure
          label={t('language.example')}
          figure={formatUnitCost(EXAMPLE_AMOUNT, defaultCurrency)}
          caption={formatDate(today)}
        />
      }
    >
      <SettingsGroup>
        {choices.map(({ tag, name }) => (
          <SettingsRow
            key={tag}
            label={name}
            role="radio"
            isChecked={tag === language}
            onPress={() => saveSettings({ language: tag })}
          />
        ))}
      </SettingsGroup>
      <AppText variant="caption" color="onSurfaceMuted">
        {t('language.note')}
      </AppText>
    </Screen>
  );
}

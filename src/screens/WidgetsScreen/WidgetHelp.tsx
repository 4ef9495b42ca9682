import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText } from '@/components/AppText';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';

export function WidgetHelp(): ReactNode {
  const { t } = useTranslation();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  return (
    <>
      <SettingsGroup title={t('widgets.help.title')}>
        <SettingsRow icon="numeric-1-circle" label={t(`widgets.help.${platform}.first`)} />
        <SettingsRow icon="numeric-2-circle" label={t(`widgets.help.${platform}.second`)} />
        <SettingsRow icon="numeric-3-circle" label={t(`widgets.help.${platform}.third`)} />
      </SettingsGroup>
      <AppText variant="caption" color="onSurfaceMuted">
        {t('widgets.help.tap')}
      </AppText>
      <AppText variant="caption" color="onSurfaceMuted">
        {t('widgets.help.updates')}
      </AppText>
    </>
  );
}

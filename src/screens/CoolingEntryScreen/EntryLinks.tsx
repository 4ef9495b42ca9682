import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { showToast } from '@/components/Toast';
import type { CoolingEntry } from '@/domain/records';
import { getHostName } from '@/domain/shopLinks';

export function EntryLinks({ entry: { id, url } }: { entry: CoolingEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function showLinkFailure(): void {
    showToast({ message: t('cooling.detail.linkFailed'), isError: true });
  }

  return (
    <SettingsGroup>
      <SettingsRow
        label={t('settings.calculator')}
        description={t('cooling.detail.calculator')}
        icon="calculator-variant-outline"
        onPress={() => navigation.navigate('Calculator', { entryId: id })}
      />
      {url && (
        <SettingsRow
          label={t('cooling.detail.openLink')}
          description={getHostName(url)}
          icon="open-in-new"
          onPress={() => void Linking.openURL(url).catch(showLinkFailure)}
        />
      )}
    </SettingsGroup>
  );
}

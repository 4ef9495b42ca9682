import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';

import { LinkCodeSheet } from './LinkCodeSheet';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';
import type { Membership } from './useDevices';

interface LinkOptionsProps {
  /** Null until this device has registered, when it can only enter a code. */
  membership: Membership | null;
  onEnterCode(): void;
}

export function LinkOptions({ membership, onEnterCode }: LinkOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'linkCode' | 'recoveryCode' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <SettingsGroup title={t('sync.link.group')}>
        {membership && (
          <SettingsRow
            icon="cellphone-link"
            label={t('sync.link.title')}
            onPress={() => setOpenSheet('linkCode')}
          />
        )}
        <SettingsRow icon="keyboard-outline" label={t('sync.join.title')} onPress={onEnterCode} />
        {membership && (
          <SettingsRow
            icon="key-outline"
            label={t('sync.recovery.title')}
            description={t('sync.recovery.hint')}
            onPress={() => setOpenSheet('recoveryCode')}
          />
        )}
      </SettingsGroup>
      {membership && openSheet === 'linkCode' && (
        <LinkCodeSheet membership={membership} onClose={closeSheet} />
      )}
      {membership && openSheet === 'recoveryCode' && (
        <RecoveryCodeSheet api={membership.api} onClose={closeSheet} />
      )}
    </>
  );
}

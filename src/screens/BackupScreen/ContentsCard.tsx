import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Columns } from '@/components/Columns';
import { Figure } from '@/components/Figure';
import { NavyCard } from '@/components/NavyCard';
import { countBackupContents } from '@/formats/backupContents';
import type { BackupRecord } from '@/formats/backupRecords';
import { useFormatters } from '@/i18n/LocaleProvider';

const COUNT_NAMES = ['itemCount', 'usageCount', 'coolingEntryCount'] as const;

export function ContentsCard({ records }: { records: readonly BackupRecord[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const contents = useMemo(() => countBackupContents(records), [records]);
  return (
    <NavyCard>
      <Columns>
        {COUNT_NAMES.map((name) => {
          const label = t(`backup.contents.${name}`);
          const figure = formatNumber(contents[name]);
          return (
            <View key={name} accessible role="group" aria-label={`${label}, ${figure}`}>
              <Figure text={figure} variant="amountMedium" color="onCard" />
              <AppText variant="label" color="onCardMuted">
                {label}
              </AppText>
            </View>
          );
        })}
      </Columns>
    </NavyCard>
  );
}

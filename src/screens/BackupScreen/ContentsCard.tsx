import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Columns } from '@/components/Columns';
import { Figure } from '@/components/Figure';
import { NavyCard } from '@/components/NavyCard';
import { SplitRow } from '@/components/SplitRow';
import { countBackupContents } from '@/formats/backupContents';
import type { BackupRecord } from '@/formats/backupRecords';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useLayout } from '@/themes/LayoutContext';

const COUNT_NAMES = ['itemCount', 'usageCount', 'coolingEntryCount'] as const;

function ContentsCount({ label, figure }: { label: string; figure: string }): ReactNode {
  const { isCompact } = useLayout();
  const labelText = (
    <AppText variant="label" color="onCardMuted">
      {label}
    </AppText>
  );
  return (
    <View accessible role="group" aria-label={`${label}, ${figure}`}>
      {isCompact ? (
        <SplitRow>
          {labelText}
          <AppText variant="amountSmall" color="onCard">
            {figure}
          </AppText>
        </SplitRow>
      ) : (
        <>
          {labelText}
          <Figure text={figure} variant="amountMedium" color="onCard" />
        </>
      )}
    </View>
  );
}

export function ContentsCard({ records }: { records: readonly BackupRecord[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const contents = useMemo(() => countBackupContents(records), [records]);
  return (
    <NavyCard>
      <Columns>
        {COUNT_NAMES.map((name) => (
          <ContentsCount
            key={name}
            label={t(`backup.contents.${name}`)}
            figure={formatNumber(contents[name])}
          />
        ))}
      </Columns>
    </NavyCard>
  );
}

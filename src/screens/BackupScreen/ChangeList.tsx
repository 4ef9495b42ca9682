import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { useFormatters } from '@/i18n/LocaleProvider';
import type { RestoreCounts } from '@/store/restorePlan';

interface ChangeRow {
  name: keyof RestoreCounts;
  icon: IconName;
  description?: string;
}

export function ChangeList({ title, counts }: { title: string; counts: RestoreCounts }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const rows: ChangeRow[] = [
    { name: 'addedItems', icon: 'tag-plus-outline' },
    { name: 'addedUses', icon: 'repeat' },
    { name: 'updatedItems', icon: 'pencil-outline' },
    { name: 'removedItems', icon: 'trash-can-outline', description: t('restore.removedHint') },
    { name: 'otherChanges', icon: 'history', description: t('restore.otherHint') },
    { name: 'keptEdits', icon: 'shield-check-outline' },
  ];
  return (
    <SettingsGroup title={title}>
      {rows
        .filter(({ name }) => counts[name] > 0)
        .map(({ name, icon, description }) => (
          <SettingsRow
            key={name}
            icon={icon}
            label={t(`restore.counts.${name}`)}
            description={description}
            value={formatNumber(counts[name])}
            isDestructive={name === 'removedItems'}
          />
        ))}
    </SettingsGroup>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { sumUsageQuantities } from '@/domain/costs';
import { useFormatters } from '@/i18n/LocaleProvider';

import type { UsageRemoval } from './useUsageToggle';

interface RemovalSheetProps {
  removal: UsageRemoval;
  onConfirm(removal: UsageRemoval): void;
  onCancel(): void;
}

export function RemovalSheet({ removal, onConfirm, onCancel }: RemovalSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { item, date, usageRecords } = removal;
  const count = sumUsageQuantities(usageRecords);
  const paragraphs = [
    t('logSeveral.confirm.message', { count, date: formatDate(date) }),
    ...usageRecords.flatMap(({ note }) => (note ? t('logSeveral.confirm.note', { note }) : [])),
  ];
  return (
    <ConfirmSheet
      title={t('logSeveral.confirm.title', { name: item.name })}
      message={paragraphs.join('\n\n')}
      confirmLabel={t('logSeveral.confirm.delete')}
      cancelLabel={t('logSeveral.confirm.keep')}
      isDestructive
      onConfirm={() => onConfirm(removal)}
      onCancel={onCancel}
    />
  );
}

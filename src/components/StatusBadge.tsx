import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemStatus } from '@/domain/records';

import { Badge } from './Badge';

export function StatusBadge({ status }: { status: ItemStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} tone={status === 'idle' ? 'warning' : 'neutral'} />;
}

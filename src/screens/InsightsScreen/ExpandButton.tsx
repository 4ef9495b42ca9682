import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/TextButton';
import { useFormatters } from '@/i18n/LocaleProvider';

interface ExpandButtonProps {
  totalCount: number;
  isExpanded: boolean;
  onPress(): void;
}

export function ExpandButton({ totalCount, isExpanded, onPress }: ExpandButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const label = isExpanded
    ? t('insights.showFewer')
    : t('insights.showAll', { total: formatNumber(totalCount) });
  return <TextButton label={label} color="onSurfaceMuted" onPress={onPress} />;
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import { sortLatestFirst } from '@/domain/dates';
import type { ExtraCost, Item } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppSelector } from '@/store/hooks';
import { selectExtraCosts } from '@/store/itemSelectors';

import { ExtraCostSheet } from './ExtraCostSheet';
import { RecordRow } from './RecordRow';

export function ExtraCostSection({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const extraCosts = useAppSelector((state) => selectExtraCosts(state, item.id));
  const [sheet, setSheet] = useState<{ extraCost?: ExtraCost } | null>(null);

  return (
    <Section
      title={t('extraCosts.title')}
      accessory={
        <TextButton
          label={t('common.add')}
          accessibilityLabel={t('extraCosts.addTitle')}
          icon="plus"
          color="onSurfaceMuted"
          onPress={() => setSheet({})}
        />
      }
    >
      {sortLatestFirst(extraCosts).map((extraCost) => (
        <RecordRow
          key={extraCost.id}
          title={formatDate(extraCost.date)}
          note={extraCost.note}
          value={formatAmount(extraCost.amount, item.currency)}
          onPress={() => setSheet({ extraCost })}
        />
      ))}
      {extraCosts.length === 0 && <AppText color="onSurfaceMuted">{t('extraCosts.empty')}</AppText>}
      {sheet && (
        <ExtraCostSheet item={item} extraCost={sheet.extraCost} onClose={() => setSheet(null)} />
      )}
    </Section>
  );
}

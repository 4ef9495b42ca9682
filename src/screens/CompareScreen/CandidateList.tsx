import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { StateMessage } from '@/components/StateMessage';
import type { ItemSummary } from '@/domain/costs';
import type { Item } from '@/domain/records';

import { ItemChoiceRow } from './ItemChoiceRow';

const VISIBLE_CANDIDATE_COUNT = 6;

interface CandidateListProps {
  firstItem: Item | undefined;
  candidates: readonly ItemSummary[];
  onAdd(item: Item): void;
  onRemove(item: Item): void;
  onSearch(): void;
}

/** Shown until two items are picked. */
export function CandidateList({
  firstItem,
  candidates,
  onAdd,
  onRemove,
  onSearch,
}: CandidateListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = candidates
    .slice(0, VISIBLE_CANDIDATE_COUNT)
    .map(({ item }) => <ItemChoiceRow key={item.id} item={item} action="add" onPress={onAdd} />);

  return (
    <>
      <View>
        {firstItem && <ItemChoiceRow item={firstItem} action="remove" onPress={onRemove} />}
        {firstItem && rows.length > 0 ? (
          <Section title={t('compare.pickSecond')}>{rows}</Section>
        ) : (
          rows
        )}
      </View>
      {candidates.length > VISIBLE_CANDIDATE_COUNT && (
        <Button
          label={t('compare.seeAll', { count: candidates.length })}
          icon="magnify"
          variant="secondary"
          size="small"
          onPress={onSearch}
        />
      )}
      {candidates.length === 0 && (
        <StateMessage
          icon="scale-balance"
          title={t('compare.tooFew.title')}
          message={t('compare.tooFew.message')}
        >
          <Button label={t('items.empty.add')} onPress={() => navigation.navigate('ItemEditor')} />
        </StateMessage>
      )}
    </>
  );
}

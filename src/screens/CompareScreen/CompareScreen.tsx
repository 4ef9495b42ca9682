import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { playSelectionHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { SearchSheet } from '@/components/sheet/SearchSheet';
import {
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
  listComparedSummaries,
  listComparisonCandidates,
} from '@/domain/comparison';
import type { Item } from '@/domain/records';
import { matchesSearchTerms } from '@/domain/search';
import { useItemSummaries } from '@/hooks/useItemSummaries';
import type { ScreenProps } from '@/routes';

import { CandidateList } from './CandidateList';
import { CompareHero } from './CompareHero';
import { Comparison } from './Comparison';
import { ItemChoiceRow } from './ItemChoiceRow';

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>): ReactNode {
  const { t } = useTranslation();
  const summaries = useItemSummaries();
  const [itemIds, setItemIds] = useState(route.params?.itemId ? [route.params.itemId] : []);
  const [isSearching, setIsSearching] = useState(false);

  const compared = listComparedSummaries(summaries, itemIds);
  const comparedIds = compared.map(({ item }) => item.id);
  const candidates = listComparisonCandidates(summaries, compared);
  const isFull = compared.length >= MAX_COMPARED_COUNT;

  function addItem(item: Item): void {
    playSelectionHaptic();
    setIsSearching(false);
    setItemIds([...comparedIds, item.id]);
  }

  function removeItem(item: Item): void {
    setItemIds(comparedIds.filter((id) => id !== item.id));
  }

  return (
    <Screen
      topBar={
        <TopBar title={t('compare.title')} onBack={navigation.goBack}>
          {!isFull && candidates.length > 0 && (
            <IconButton label={t('compare.add')} icon="plus" onPress={() => setIsSearching(true)} />
          )}
        </TopBar>
      }
      hero={<CompareHero compared={compared} />}
    >
      {compared.length >= MIN_COMPARED_COUNT ? (
        <Comparison compared={compared} onRemove={removeItem} />
      ) : (
        <CandidateList
          firstItem={compared[0]?.item}
          candidates={candidates}
          onAdd={addItem}
          onRemove={removeItem}
          onSearch={() => setIsSearching(true)}
        />
      )}
      {(candidates.length > 0 || compared.length >= MIN_COMPARED_COUNT) && (
        <AppText variant="caption" color="onSurfaceMuted">
          {isFull ? t('compare.full') : t('compare.sameCurrency')}
        </AppText>
      )}
      {isSearching && (
        <SearchSheet
          title={t('compare.add')}
          searchLabel={t('items.search')}
          findOptions={(terms) => candidates.filter(({ item }) => matchesSearchTerms(item, terms))}
          getOptionKey={({ item }) => item.id}
          renderOption={({ item }) => (
            <View style={styles.option}>
              <ItemChoiceRow item={item} action="add" onPress={addItem} />
            </View>
          )}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ option: { paddingHorizontal: 14 } });

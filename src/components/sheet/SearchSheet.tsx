import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseSearchTerms } from '@/domain/search';
import { spacing } from '@/themes/tokens';

import { AppText } from '../AppText';
import { useBottomInsets } from '../screen/useBottomInsets';
import { SearchField } from '../SearchField';
import { StateMessage } from '../StateMessage';
import { SheetModal } from './SheetModal';

interface SearchListProps<Option> {
  title: string;
  searchLabel: string;
  /** The options that match the normalized search terms; all of them for no terms. */
  findOptions(terms: string[]): readonly Option[];
  getOptionKey(option: Option): string;
  renderOption(option: Option): ReactElement;
}

// The query lives inside the sheet: state that crosses its portal lags a frame behind typing.
function SearchList<Option>({
  title,
  searchLabel,
  findOptions,
  getOptionKey,
  renderOption,
}: SearchListProps<Option>): ReactNode {
  const { t } = useTranslation();
  const { margin } = useBottomInsets();
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.header}>
        <AppText variant="subtitle" role="heading">
          {title}
        </AppText>
        <SearchField label={searchLabel} query={query} onChange={setQuery} />
      </View>
      <BottomSheetFlatList
        data={findOptions(parseSearchTerms(query))}
        keyExtractor={getOptionKey}
        renderItem={({ item }: { item: Option }) => renderOption(item)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.sm, paddingBottom: margin }}
        ListEmptyComponent={
          <StateMessage title={t('common.noMatches')} message={t('common.noMatchesHint')} />
        }
      />
    </>
  );
}

/** A sheet that picks from a long list. */
export function SearchSheet<Option>({
  onClose,
  ...listProps
}: SearchListProps<Option> & { onClose(): void }): ReactNode {
  return (
    <SheetModal isFullHeight onClose={onClose}>
      <SearchList {...listProps} />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});

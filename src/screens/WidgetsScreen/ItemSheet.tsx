import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/SettingsRow';
import { SearchSheet } from '@/components/sheet/SearchSheet';
import { getItemStyle } from '@/domain/categories';
import { matchesSearchTerms } from '@/domain/search';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppSelector } from '@/store/hooks';
import { selectItemsByName } from '@/store/itemSelectors';

interface ItemSheetProps {
  itemId: string | null;
  onSelect(itemId: string): void;
  /** Also called before `onSelect`. */
  onClose(): void;
}

export function ItemSheet({ itemId, onSelect, onClose }: ItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const items = useAppSelector((state) => selectItemsByName(state, locale));
  return (
    <SearchSheet
      title={t('widgets.messages.noChoice.title')}
      searchLabel={t('items.search')}
      findOptions={(terms) => items.filter((item) => matchesSearchTerms(item, terms))}
      getOptionKey={(item) => item.id}
      renderOption={(item) => (
        <SettingsRow
          icon={getItemStyle(item).icon}
          label={item.name}
          value={item.status === 'active' ? undefined : t(`status.${item.status}`)}
          role="radio"
          isChecked={item.id === itemId}
          onPress={() => {
            onClose();
            onSelect(item.id);
          }}
        />
      )}
      onClose={onClose}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { StateMessage } from './StateMessage';

export function NoMatchingItems({ onClearFilter }: { onClearFilter(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage title={t('items.noMatch.title')} message={t('items.noMatch.message')}>
      <Button label={t('items.noMatch.clear')} variant="secondary" onPress={onClearFilter} />
    </StateMessage>
  );
}

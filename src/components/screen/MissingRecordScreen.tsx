import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { StateMessage } from '../StateMessage';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

/** For a link to a deleted record, or a record that another device deletes while it is shown. */
export function MissingRecordScreen({ onBack }: { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen topBar={<TopBar onBack={onBack} />}>
      <StateMessage
        icon="tag-off-outline"
        title={t('missing.title')}
        message={t('missing.message')}
      >
        <Button label={t('missing.goBack')} variant="secondary" onPress={onBack} />
      </StateMessage>
    </Screen>
  );
}

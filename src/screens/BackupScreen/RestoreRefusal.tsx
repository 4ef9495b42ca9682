import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { StateMessage } from '@/components/StateMessage';
import { MAX_BACKUP_MEGABYTES } from '@/formats/backupFile';

import type { RestoreError } from './useRestore';

interface RestoreRefusalProps {
  topBar: ReactNode;
  error: RestoreError;
  fileName?: string;
  onChooseFile(): void;
}

export function RestoreRefusal({
  topBar,
  error,
  fileName,
  onChooseFile,
}: RestoreRefusalProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`restore.errors.${error.code}.title`);
  const message = t(`restore.errors.${error.code}.message`, {
    megabytes: MAX_BACKUP_MEGABYTES,
    ...('field' in error && { recordNumber: error.recordIndex + 1, field: error.field }),
  });

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Screen
      topBar={topBar}
      hero={fileName && <AppText color="onGradient">{fileName}</AppText>}
      footer={<Button label={t('restore.chooseAnother')} onPress={onChooseFile} />}
    >
      <StateMessage icon="file-alert-outline" title={title} message={message} />
      <Notice message={t('restore.unchanged')} />
    </Screen>
  );
}

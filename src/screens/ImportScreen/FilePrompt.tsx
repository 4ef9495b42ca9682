import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/screen/Screen';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { StateMessage } from '@/components/StateMessage';
import { FILE_LIMITS } from '@/formats/csv/readTable';

import type { FileFailure } from './useCsvFile';

interface FilePromptProps {
  topBar: ReactNode;
  /** Why the last file was refused. */
  failure: FileFailure | null;
  onPickFile(): void;
}

export function FilePrompt({ topBar, failure, onPickFile }: FilePromptProps): ReactNode {
  const { t } = useTranslation();
  const buttonLabel = t(failure ? 'import.start.chooseAnother' : 'import.start.choose');
  return (
    <Screen
      topBar={topBar}
      footer={<Button label={buttonLabel} icon="folder-open-outline" onPress={onPickFile} />}
    >
      {failure ? (
        <StateMessage
          icon="file-alert-outline"
          title={t('import.fileError.title')}
          message={t(`import.fileError.${failure.code}`, {
            ...FILE_LIMITS,
            row: failure.rowNumber,
          })}
        />
      ) : (
        <StateMessage
          icon="table-arrow-down"
          title={t('import.start.title')}
          message={t('import.start.message')}
        />
      )}
      <SettingsGroup title={t('import.start.help')}>
        <SettingsRow icon="microsoft-excel" label="Excel" description={t('import.start.excel')} />
        <SettingsRow
          icon="google-spreadsheet"
          label="Google Sheets"
          description={t('import.start.sheets')}
        />
        <SettingsRow
          icon="chart-box-outline"
          label="Numbers"
          description={t('import.start.numbers')}
        />
        <SettingsRow
          icon="package-variant-closed"
          label={t('import.start.apps')}
          description={t('import.start.appsHint')}
        />
      </SettingsGroup>
    </Screen>
  );
}

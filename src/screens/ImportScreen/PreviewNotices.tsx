import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';

import type { PreviewTab } from './previewEntries';
import type { ImportChoices } from './questions';
import type { ImportPreviewState } from './useImportPreview';

interface PreviewNoticesProps {
  preview: ImportPreviewState;
  choices: ImportChoices;
  onChange(choices: ImportChoices): void;
  onOpenTab(tab: PreviewTab): void;
}

/** Says which rows will not arrive as they are written: duplicates, errors and adjusted values. */
export function PreviewNotices({
  preview,
  choices,
  onChange,
  onOpenTab,
}: PreviewNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { duplicateCount, rejectedCount, reportedGroups } = preview;
  if (!choices.options.roles.includes('name')) {
    const action = { label: t('import.review.columns'), onPress: () => onOpenTab('columns') };
    return <Notice tone="warning" message={t('import.review.noNameColumn')} action={action} />;
  }

  const messages = [
    rejectedCount > 0 && t('import.review.rejected', { count: rejectedCount }),
    reportedGroups.some(({ severity }) => severity !== 'error') && t('import.review.adjusted'),
  ].filter(Boolean);
  return (
    <>
      {duplicateCount > 0 && (
        <SettingsGroup>
          <SettingsRow
            role="switch"
            label={t('import.review.skipDuplicates')}
            description={t('import.review.duplicates', { count: duplicateCount })}
            isChecked={choices.skipsDuplicates}
            onPress={() => onChange({ ...choices, skipsDuplicates: !choices.skipsDuplicates })}
          />
        </SettingsGroup>
      )}
      {messages.length > 0 && (
        <Notice
          tone="warning"
          message={messages.join(' ')}
          action={{ label: t('import.review.seeWhy'), onPress: () => onOpenTab('problems') }}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import { useFormField } from '@/components/form/useFormField';
import { Notice } from '@/components/Notice';
import { isDecision } from '@/domain/coolingOff';

import { getDecideDate, type EntryFormContext } from './entryForm';
import { WaitDaysField } from './WaitDaysField';

export function EntryFormFields({ context }: { context: EntryFormContext }): ReactNode {
  const { t } = useTranslation();
  const currency = useFormField('currency').value;
  const { entry } = context;
  const isDecided = entry !== null && isDecision(entry.state);
  return (
    <>
      {entry && currency !== entry.currency && (
        <Notice message={t('editor.notConverted', { currency })} />
      )}
      <TextField name="name" label={t('common.name')} placeholder={t('editor.namePlaceholder')} />
      {!isDecided && (
        <WaitDaysField
          name="waitDays"
          label={t('cooling.editor.waitDays')}
          getDecideDate={(waitDays) => getDecideDate(waitDays, context)}
        />
      )}
      <TextField
        name="reason"
        label={t('cooling.editor.reason')}
        placeholder={t('common.optional')}
        multiline
      />
      <TextField
        name="url"
        label={t('cooling.editor.url')}
        placeholder={t('cooling.editor.urlPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

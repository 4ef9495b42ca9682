import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { useFormField } from '@/components/form/useFormField';
import { TrackingModeControl } from '@/components/TrackingModeControl';
import type { TrackingMode } from '@/domain/records';

import { CategoryField } from './CategoryField';
import { AllowanceNotice, CurrencyChangeNotice } from './EditorNotices';
import { GoalFields } from './GoalFields';
import type { ItemFormContext } from './itemForm';
import { NameField } from './NameField';

export function ItemFormFields({ context }: { context: ItemFormContext }): ReactNode {
  const { t } = useTranslation();
  const trackingMode = useFormField<TrackingMode>('trackingMode');
  return (
    <>
      <CurrencyChangeNotice context={context} />
      <NameField />
      <AllowanceNotice context={context} />
      <Field label={t('units.modeLabel')}>
        <TrackingModeControl value={trackingMode.value} onChange={trackingMode.setValue} />
      </Field>
      <DateField name="purchaseDate" label={t('editor.purchaseDate')} />
      <CategoryField />
      <GoalFields context={context} />
      <TextField
        name="notes"
        label={t('common.notes')}
        placeholder={t('common.optional')}
        multiline
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { playSuccessHaptic } from '@/components/haptics';
import { FormSheet } from '@/components/sheet/FormSheet';
import { validateUsageDate } from '@/domain/dateRules';
import { readCount } from '@/domain/formValues';
import { getLatestUsageDate } from '@/domain/items';
import { LIMITS } from '@/domain/limits';
import type { Item, UsageRecord } from '@/domain/records';
import {
  defineField,
  isBlank,
  toOptionalText,
  validateCount,
  validateText,
} from '@/domain/validation';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useLogUse } from '@/hooks/useLogUse';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppDispatch } from '@/store/hooks';
import { saveEditedRecord } from '@/store/recordThunks';

interface UsageSheetProps {
  item: Item;
  /** The use to edit. Without it, the sheet logs a new one. */
  usageRecord?: UsageRecord;
  onClose(): void;
}

export function UsageSheet({ item, usageRecord, onClose }: UsageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const today = useToday();
  const dispatch = useAppDispatch();
  const logUse = useLogUse();
  const deleteWithUndo = useDeleteWithUndo();

  const initialValues = {
    date: usageRecord?.date ?? getLatestUsageDate(item, today),
    quantity: usageRecord ? String(usageRecord.quantity) : '',
    note: usageRecord?.note ?? '',
  };
  const schema = object({
    // A synced use outside the ownership dates stays editable.
    date: defineField((date) =>
      date === usageRecord?.date ? null : validateUsageDate(date, item, today),
    ),
    quantity: defineField((text) =>
      isBlank(text) ? null : validateCount(text, locale, { minimum: 1, maximum: LIMITS.quantity }),
    ),
    note: defineField((text) => validateText(text, LIMITS.shortNoteLength)),
  });

  function saveUsage({ date, quantity, note }: typeof initialValues): void {
    const fields = {
      date,
      quantity: isBlank(quantity) ? 1 : readCount(quantity, locale),
      note: toOptionalText(note),
    };
    if (usageRecord) {
      dispatch(saveEditedRecord(usageRecord, fields));
      playSuccessHaptic();
    } else {
      logUse(item, fields);
    }
    onClose();
  }

  return (
    <FormSheet
      title={usageRecord ? t('usage.editTitle') : t('usage.logTitle')}
      initialValues={initialValues}
      schema={schema}
      onSubmit={saveUsage}
      onClose={onClose}
    >
      <DateField name="date" label={t('usage.date')} />
      <TextField name="quantity" label={t('usage.quantity')} placeholder="1" inputMode="numeric" />
      <TextField name="note" label={t('common.note')} placeholder={t('common.optional')} />
      <SubmitButton />
      {usageRecord && (
        <Button
          label={t('usage.delete')}
          variant="danger"
          onPress={() => {
            deleteWithUndo(usageRecord, t('usage.deleted'));
            onClose();
          }}
        />
      )}
    </FormSheet>
  );
}

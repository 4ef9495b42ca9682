import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { SubmitButton } from '@/components/form/SubmitButton';
import { playSuccessHaptic } from '@/components/haptics';
import { FormSheet } from '@/components/sheet/FormSheet';
import { showToast } from '@/components/Toast';
import { getExtendedWait, WAIT_DAY_PRESETS, WAIT_DAY_RANGE } from '@/domain/coolingOff';
import { readCount } from '@/domain/formValues';
import type { CoolingEntry } from '@/domain/records';
import { defineField, validateCount } from '@/domain/validation';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import { WaitDaysField } from '@/screens/CoolingEditorScreen/WaitDaysField';
import { extendEntry } from '@/store/coolingThunks';
import { useAppDispatch } from '@/store/hooks';

const INITIAL_VALUES = { dayCount: String(WAIT_DAY_PRESETS[0]) };

interface ExtendSheetProps {
  entry: CoolingEntry;
  onClose(): void;
}

export function ExtendSheet({ entry, onClose }: ExtendSheetProps): ReactNode {
  const { t } = useTranslation();
  const { locale, formatDate } = useFormatters();
  const today = useToday();
  const dispatch = useAppDispatch();
  const schema = object({
    dayCount: defineField((text) => validateCount(text, locale, WAIT_DAY_RANGE)),
  });

  function extendWait({ dayCount }: typeof INITIAL_VALUES): void {
    const date = formatDate(dispatch(extendEntry(entry, readCount(dayCount, locale))));
    playSuccessHaptic();
    showToast({ message: t('cooling.toasts.extended', { name: entry.name, date }) });
    onClose();
  }

  return (
    <FormSheet
      title={t('cooling.extend.title')}
      initialValues={INITIAL_VALUES}
      schema={schema}
      onSubmit={extendWait}
      onClose={onClose}
    >
      <WaitDaysField
        name="dayCount"
        label={t('cooling.extend.field')}
        getDecideDate={(dayCount) => getExtendedWait(entry, dayCount, today).decideAfter}
      />
      <SubmitButton label={t('cooling.extend.submit')} />
    </FormSheet>
  );
}

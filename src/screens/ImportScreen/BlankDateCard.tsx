import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { DateField } from '@/components/form/DateField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { FormSheet } from '@/components/sheet/FormSheet';
import { addMonths } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { defineField, validatePastDate } from '@/domain/validation';
import { useFormatters } from '@/i18n/LocaleProvider';

import { QuestionCard } from './QuestionCard';

const OWNED_MONTH_COUNTS = [3, 12, 24, 60];

interface BlankDateCardProps {
  rowCount: number;
  date: CalendarDate | null;
  today: CalendarDate;
  isSkipped: boolean;
  /** Null skips the rows. */
  onAnswer(date: CalendarDate | null): void;
}

export function BlankDateCard({
  rowCount,
  date,
  today,
  isSkipped,
  onAnswer,
}: BlankDateCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);

  const durationAnswers = OWNED_MONTH_COUNTS.map((monthCount) => ({
    label:
      monthCount < 12
        ? t('import.question.months', { count: monthCount })
        : t('import.question.years', { count: monthCount / 12 }),
    isSelected: date === addMonths(today, -monthCount),
    onPress: () => onAnswer(addMonths(today, -monthCount)),
  }));
  const pickedDate = durationAnswers.some(({ isSelected }) => isSelected) ? null : date;

  function submitDate(values: { date: CalendarDate }): void {
    setIsEditing(false);
    onAnswer(values.date);
  }

  return (
    <>
      <QuestionCard
        title={t('import.question.blankDate', { count: rowCount })}
        hint={t('import.question.blankDateHint')}
        answers={[
          ...durationAnswers,
          {
            label: pickedDate ? formatDate(pickedDate) : t('import.question.setDate'),
            isSelected: pickedDate !== null,
            onPress: () => setIsEditing(true),
          },
          {
            label: t('import.question.skip'),
            isSelected: isSkipped,
            onPress: () => onAnswer(null),
          },
        ]}
      />
      {isEditing && (
        <FormSheet
          title={t('import.question.dateTitle')}
          initialValues={{ date: date ?? addMonths(today, -12) }}
          schema={object({ date: defineField((text) => validatePastDate(text, today)) })}
          onSubmit={submitDate}
          onClose={() => setIsEditing(false)}
        >
          <DateField name="date" label={t('import.role.purchaseDate')} />
          <SubmitButton />
        </FormSheet>
      )}
    </>
  );
}

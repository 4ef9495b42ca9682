import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listDateReadings } from '@/formats/csv/dateCells';
import type { ImportContext, ImportOptions } from '@/formats/csv/importTypes';
import { parseNumber, splitNumberText } from '@/formats/csv/numberCells';
import { useFormatters } from '@/i18n/LocaleProvider';

import { QuestionCard, type Answer } from './QuestionCard';
import type { FormatQuestion } from './questions';

interface FormatQuestionCardProps {
  question: FormatQuestion;
  columnName: string;
  options: ImportOptions;
  context: ImportContext;
  onChange(changes: Partial<ImportOptions>): void;
}

/** Asks for a column's date order or decimal separator, showing what each answer would read. */
export function FormatQuestionCard({
  question: { code, columnIndex, example },
  columnName,
  options: { dateOrders, decimalSeparators },
  context,
  onChange,
}: FormatQuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();

  function listDateAnswers(): Answer[] {
    return listDateReadings(example, context).flatMap(({ date, order }) =>
      order === null
        ? []
        : {
            label: t(`import.question.${order}`, { date: formatDate(date) }),
            isSelected: dateOrders[columnIndex] === order,
            onPress: () => onChange({ dateOrders: { ...dateOrders, [columnIndex]: order } }),
          },
    );
  }

  function listNumberAnswers(): Answer[] {
    const { numberText } = splitNumberText(example);
    return (['.', ','] as const).map((separator) => {
      const value = Number(parseNumber(numberText, separator).value);
      // Neither label repeats the ambiguous spelling: one has no separator, the other one decimal.
      const label = numberText.includes(separator)
        ? t('import.question.decimals', { number: formatNumber(value, 1) })
        : t('import.question.thousands', { number: String(value) });
      return {
        label,
        isSelected: decimalSeparators[columnIndex] === separator,
        onPress: () =>
          onChange({ decimalSeparators: { ...decimalSeparators, [columnIndex]: separator } }),
      };
    });
  }

  const isDate = code === 'ambiguousDate';
  return (
    <QuestionCard
      title={t(isDate ? 'import.question.dateOrder' : 'import.question.separator', {
        column: columnName,
        example,
      })}
      answers={isDate ? listDateAnswers() : listNumberAnswers()}
    />
  );
}

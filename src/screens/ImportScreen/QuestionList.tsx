import type { ReactNode } from 'react';

import type { CsvTable, ImportContext, ImportOptions } from '@/formats/csv/importTypes';

import { BlankDateCard } from './BlankDateCard';
import { BlankPriceCard } from './BlankPriceCard';
import { FormatQuestionCard } from './FormatQuestionCard';
import type { BlankCode, ImportChoices, Question } from './questions';
import { useColumnName } from './useColumnName';

interface QuestionListProps {
  questions: readonly Question[];
  table: CsvTable;
  choices: ImportChoices;
  context: ImportContext;
  onChange(choices: ImportChoices): void;
}

export function QuestionList({
  questions,
  table,
  choices,
  context,
  onChange,
}: QuestionListProps): ReactNode {
  const getColumnName = useColumnName(table);
  const { options, skippedBlanks } = choices;

  function answerBlank(code: BlankCode, isSkipped: boolean, changes: Partial<ImportOptions>): void {
    const otherBlanks = skippedBlanks.filter((blank) => blank !== code);
    onChange({
      ...choices,
      options: { ...options, ...changes },
      skippedBlanks: isSkipped ? [...otherBlanks, code] : otherBlanks,
    });
  }

  return questions.map((question) => {
    switch (question.code) {
      case 'blankPrice':
        return (
          <BlankPriceCard
            key={question.key}
            rowCount={question.rowCount}
            price={options.fallbackPrice}
            currency={question.currency}
            isSkipped={skippedBlanks.includes('blankPrice')}
            onAnswer={(fallbackPrice) =>
              answerBlank('blankPrice', fallbackPrice === null, { fallbackPrice })
            }
          />
        );
      case 'blankDate':
        return (
          <BlankDateCard
            key={question.key}
            rowCount={question.rowCount}
            date={options.fallbackDate}
            today={context.today}
            isSkipped={skippedBlanks.includes('blankDate')}
            onAnswer={(fallbackDate) =>
              answerBlank('blankDate', fallbackDate === null, { fallbackDate })
            }
          />
        );
      default:
        return (
          <FormatQuestionCard
            key={question.key}
            question={question}
            columnName={getColumnName(question.columnIndex)}
            options={options}
            context={context}
            onChange={(changes) => onChange({ ...choices, options: { ...options, ...changes } })}
          />
        );
    }
  });
}

import { capitalize, formatDate } from '@shiftlark/domain/format';
import { DATE_ORDERS } from '@shiftlark/domain/imports/fields';
import type { ImportQuestion } from '@shiftlark/domain/schemas/imports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportOptions } from '../../api/imports';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PickerBox } from '../../components/forms/PickerBox';
import { IconWell } from '../../components/IconWell';
import { Column, layoutStyles, Row } from '../../components/layout/Stack';
import type { Option } from '../../components/option';
import { OptionRow } from '../../components/overlays/OptionRow';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { useLanguage } from '../../hooks/useLanguage';
import { assignColumn, type ImportOptionsProps } from './import-options';
import { useColumnOptions } from './useColumnOptions';

/** A question with more answers offers them in a sheet. */
const MAX_INLINE_ANSWER_COUNT = 4;

interface AnswerChoices {
  answers: Option[];
  applyAnswer: (value: string) => ImportOptions;
}

function useAnswerChoices(
  question: ImportQuestion,
  { report, options }: ImportOptionsProps,
): AnswerChoices {
  const { t } = useTranslation();
  const language = useLanguage();
  const columnOptions = useColumnOptions(report.columns);

  switch (question.type) {
    case 'column':
      return {
        answers: columnOptions.filter((_, index) => question.columnIndexes.includes(index)),
        applyAnswer: (index) => assignColumn(options, Number(index), question.field),
      };
    case 'date_order':
      return {
        answers: question.options.map(({ dateOrder, date }) => ({
          value: dateOrder,
          label: t(`imports.dateOrders.${dateOrder}`),
          hint: capitalize(formatDate(date, language, 'full')),
        })),
        applyAnswer: (value) => ({
          ...options,
          dateOrder: DATE_ORDERS.find((order) => order === value),
        }),
      };
    case 'manager':
      return {
        answers: question.options.map(({ displayName, email }) => ({
          value: `${question.line}:${email}`,
          label: displayName,
          hint: email,
        })),
        applyAnswer: (value) => ({ ...options, managers: [...(options.managers ?? []), value] }),
      };
  }
}

export function QuestionCard({
  question,
  ...optionsProps
}: ImportOptionsProps & { question: ImportQuestion }): ReactNode {
  const { answers, applyAnswer } = useAnswerChoices(question, optionsProps);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectAnswer = (value: string): void => optionsProps.onChange(applyAnswer(value));

  return (
    <Card>
      <Row>
        <IconWell icon="help" tone="warning" />
        <AppText variant="row" style={layoutStyles.flexible}>
          {question.message}
        </AppText>
      </Row>
      {answers.length > MAX_INLINE_ANSWER_COUNT ? (
        <PickerBox label={question.message} text={undefined} onPress={() => setIsSheetOpen(true)} />
      ) : (
        <Column gap="sm" role="radiogroup" aria-label={question.message}>
          {answers.map((answer) => (
            <OptionRow
              key={answer.value}
              {...answer}
              isSelected={false}
              onPress={() => selectAnswer(answer.value)}
            />
          ))}
        </Column>
      )}
      {isSheetOpen && (
        <OptionSheet
          title={question.message}
          options={answers}
          value={undefined}
          onChange={selectAnswer}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

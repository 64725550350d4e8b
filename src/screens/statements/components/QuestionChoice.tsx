import { useTranslation } from 'react-i18next';

import type { QuestionStep } from '../../../api/statements';
import { IconCircle, ListRow, RowGroup } from '../../../components';
import { palette } from '../../../theme';
import { hasKey, useFormat } from '../../../utils';
import { QuestionExample } from './QuestionExample';
import { StepHeading } from './StepHeading';

type Choice = QuestionStep['choices'][number];

const DATE_ORDER_KEYS = {
  day_first: 'statements.question.dayFirst',
  month_first: 'statements.question.monthFirst',
  year_first: 'statements.question.yearFirst',
} as const;

const APPEARANCES = {
  date: { icon: 'calendar', color: palette.blue },
  column: { icon: 'grid', color: palette.violet },
  number: { icon: 'calculator', color: palette.violet },
  in: { icon: 'arrow-down', color: palette.green },
  out: { icon: 'arrow-up', color: palette.red },
} as const;

interface ChoiceText {
  title: string;
  subtitle?: string;
  appearance: keyof typeof APPEARANCES;
}

interface Props {
  question: QuestionStep;
  /** Called with an item for the upload's `answers`. */
  onAnswer: (answer: string) => void;
}

export function QuestionChoice({ question, onAnswer }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const { kind, subject } = question;

  function describeChoice(choice: Choice): ChoiceText {
    const { value, example_date: date, example_amount: amount } = choice;
    if (date !== null) {
      return {
        title: formatDate(
          date,
          kind === 'day_month_order' ? 'monthDay' : 'date',
        ),
        subtitle: hasKey(DATE_ORDER_KEYS, value)
          ? t(DATE_ORDER_KEYS[value])
          : undefined,
        appearance: 'date',
      };
    }
    if (amount === null) {
      return {
        title:
          choice.column_label ?? t('statements.question.column', { value }),
        subtitle: choice.column_samples.join('  ·  '),
        appearance: 'column',
      };
    }
    if (kind === 'decimal_mark') {
      const title = formatNumber(amount, { fractionDigits: 2 });
      return { title, appearance: 'number' };
    }
    const direction = Number(amount) > 0 ? 'in' : 'out';
    return {
      title: t(`statements.money.${direction}`),
      subtitle: t(`statements.question.hints.${direction}`),
      appearance: direction,
    };
  }

  return (
    <>
      <StepHeading
        title={t(`statements.question.kinds.${kind}.title`, { subject })}
        message={t(`statements.question.kinds.${kind}.message`)}
      />
      <QuestionExample question={question} />
      <RowGroup>
        {question.choices.map(choice => {
          const { appearance, ...text } = describeChoice(choice);
          return (
            <ListRow
              key={choice.value}
              {...text}
              leading={<IconCircle {...APPEARANCES[appearance]} size={36} />}
              onPress={() => onAnswer(`${question.key}=${choice.value}`)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

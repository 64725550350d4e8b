import { useTranslation } from 'react-i18next';

import type { QuestionStep } from '../../../api/statements';
import { AppText, ListRow } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';
import { joinDetails, useFormat } from '../../../utils';

/** The row that a question about direction refers to. Other questions have none. */
export function QuestionExample({ question }: { question: QuestionStep }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const styles = useStyles();
  const { description, line_number: line, subject } = question;
  const amount = question.choices[0]?.example_amount;
  if (line === null || !amount) {
    return null;
  }
  return (
    <ListRow
      title={description || t('statements.noDescription')}
      subtitle={joinDetails([t('statements.line', { line }), subject])}
      numberOfLines={3}
      trailing={
        <AppText isTabular variant="bodyStrong">
          {formatNumber(amount, { fractionDigits: 2, sign: 'never' })}
        </AppText>
      }
      style={styles.example}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  example: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    borderRadius: radius.card,
  },
}));

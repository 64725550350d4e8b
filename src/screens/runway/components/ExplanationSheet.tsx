import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RunwayReport, Total } from '../../../api/reports';
import { AppText, Divider, Sheet } from '../../../components';
import { TotalText, useRunwayText } from '../../../components/reports';
import { createStyles, radius, spacing } from '../../../theme';
import { useFormat } from '../../../utils';
import { FigureLine } from './FigureLine';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  report: RunwayReport;
  burn: Total;
}

interface StepProps {
  title: string;
  description: string;
  children: ReactNode;
}

function CalculationStep({ title, description, children }: StepProps) {
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {description}
      </AppText>
      <View style={styles.figures}>{children}</View>
    </View>
  );
}

export function ExplanationSheet({ isOpen, onClose, report, burn }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getRunwayHeadline } = useRunwayText();
  const isBurning = report.runway.status === 'burning';

  const renderTotal = (total: Total) => (
    <TotalText
      total={total}
      currency={report.base_currency}
      precision="exact"
    />
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('runway.explanation.title')}
    >
      <CalculationStep
        title={t('runway.explanation.burnTitle')}
        description={t('runway.explanation.burnDescription')}
      >
        {report.burn_months.map(({ month, net_burn: netBurn }) => (
          <FigureLine key={month} label={formatDate(month, 'yearMonth')}>
            {renderTotal(netBurn)}
          </FigureLine>
        ))}
        <Divider />
        <FigureLine
          isResult
          label={t('runway.explanation.average', {
            months: report.burn_months.length,
          })}
        >
          {renderTotal(burn)}
        </FigureLine>
      </CalculationStep>
      <CalculationStep
        title={t('runway.explanation.runwayTitle')}
        description={t(
          isBurning
            ? 'runway.explanation.runwayDescription'
            : 'runway.explanation.positiveDescription',
        )}
      >
        <FigureLine label={t('home.cashOnHand')}>
          {renderTotal(report.cash)}
        </FigureLine>
        {isBurning && (
          <FigureLine label={t('runway.explanation.dividedByBurn')}>
            {renderTotal(burn)}
          </FigureLine>
        )}
        <Divider />
        <FigureLine isResult label={t('runway.title')}>
          <AppText variant="bodyStrong">
            {getRunwayHeadline(report.runway)}
          </AppText>
        </FigureLine>
      </CalculationStep>
      {report.runway_after_cards && (
        <CalculationStep
          title={t('runway.explanation.cardsTitle')}
          description={t('runway.explanation.cardsDescription')}
        >
          <FigureLine label={t('home.cardsOwed')}>
            {renderTotal(report.cards_owed)}
          </FigureLine>
          <Divider />
          <FigureLine isResult label={t('runway.explanation.cardsResult')}>
            <AppText variant="bodyStrong">
              {getRunwayHeadline(report.runway_after_cards)}
            </AppText>
          </FigureLine>
        </CalculationStep>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { gap: spacing.xs },
  figures: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceVariant,
  },
}));

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RunwayReport } from '../../../api/reports';
import {
  AppText,
  HeaderFigure,
  HeaderFigureSkeleton,
  Icon,
  IconButton,
  ScreenHeader,
} from '../../../components';
import { useRunwayText } from '../../../components/reports';
import { createStyles, radius, spacing } from '../../../theme';
import { ExplanationSheet } from './ExplanationSheet';

interface Props {
  report: RunwayReport | undefined;
  isLoading: boolean;
}

function RunwayFigure({ report }: { report: RunwayReport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getRunwayHeadline, getRunwayCaption } = useRunwayText();
  const isApproximate =
    report.cash.is_approximate || report.burn?.is_approximate;

  return (
    <>
      <HeaderFigure
        figure={getRunwayHeadline(report.runway, isApproximate)}
        caption={getRunwayCaption(report.runway)}
      />
      {report.runway_after_cards && (
        <View style={styles.afterCards}>
          <Icon name="card-outline" size={15} color="onHeader" />
          <AppText
            variant="secondaryMedium"
            color="onHeader"
            style={styles.afterCardsLabel}
          >
            {t('runway.afterCards', {
              runway: getRunwayHeadline(
                report.runway_after_cards,
                isApproximate || report.cards_owed.is_approximate,
              ),
            })}
          </AppText>
        </View>
      )}
    </>
  );
}

export function RunwayHeader({ report, isLoading }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  return (
    <ScreenHeader
      title={t('runway.title')}
      onBack={navigation.goBack}
      action={
        report?.burn && (
          <IconButton
            icon="information-circle-outline"
            color="onHeader"
            label={t('runway.explanation.title')}
            onPress={() => setIsExplanationOpen(true)}
          />
        )
      }
    >
      {isLoading && <HeaderFigureSkeleton />}
      {report && report.runway.status !== 'no_accounts' && (
        <RunwayFigure report={report} />
      )}
      {report?.burn && (
        <ExplanationSheet
          isOpen={isExplanationOpen}
          onClose={() => setIsExplanationOpen(false)}
          report={report}
          burn={report.burn}
        />
      )}
    </ScreenHeader>
  );
}

const useStyles = createStyles(({ colors }) => ({
  afterCards: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
  afterCardsLabel: { flexShrink: 1 },
}));

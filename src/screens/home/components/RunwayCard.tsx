import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CashChart, HomeReport } from '../../../api/reports';
import {
  AppText,
  FittedText,
  Icon,
  Panel,
  useIsNarrow,
} from '../../../components';
import { Sparkline } from '../../../components/charts';
import {
  getEndMarkers,
  useCashSeries,
  useRunwayText,
} from '../../../components/reports';
import { spacing } from '../../../theme';

const MAX_SPARKLINE_WIDTH = 96;
/** The gutters, the chevron and a one-line caption, which take precedence. */
const RESERVED_WIDTH = 264;
const SPARKLINE_HEIGHT = 60;

function CashSparkline({ chart }: { chart: CashChart }) {
  const { history, projection } = useCashSeries(chart);
  const { width } = useWindowDimensions();

  return (
    <Sparkline
      series={[history, projection]}
      markers={getEndMarkers(history)}
      width={Math.min(width - RESERVED_WIDTH, MAX_SPARKLINE_WIDTH)}
      height={SPARKLINE_HEIGHT}
    />
  );
}

export function RunwayCard({ report }: { report: HomeReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { getRunwayHeadline, getRunwayCaption } = useRunwayText();

  return (
    <Panel
      onPress={() => navigation.navigate('Runway')}
      style={styles.card}
      testID="runway-card"
    >
      <View style={styles.text}>
        <AppText variant="secondaryMedium" color="textSecondary">
          {t('runway.title')}
        </AppText>
        <FittedText
          variant={report.runway.status === 'burning' ? 'title' : 'metric'}
        >
          {getRunwayHeadline(report.runway, report.is_runway_approximate)}
        </FittedText>
        <AppText variant="secondary" color="textSecondary">
          {getRunwayCaption(report.runway)}
        </AppText>
      </View>
      {report.chart && !isNarrow && <CashSparkline chart={report.chart} />}
      <Icon name="chevron-forward" size={18} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
});

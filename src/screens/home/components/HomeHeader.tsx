import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '../../../api/profile';
import type { HomeReport } from '../../../api/reports';
import {
  AppText,
  Icon,
  Panel,
  ScreenHeader,
  SkeletonBlock,
  TapTarget,
} from '../../../components';
import { TotalText } from '../../../components/reports';
import { spacing } from '../../../theme';
import { Freshness } from './Freshness';
import { RunwayCard } from './RunwayCard';

interface Props {
  report: HomeReport | undefined;
  isLoading: boolean;
}

function CashSummary({ report }: { report: HomeReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <TapTarget
      onPress={() => navigation.navigate('Accounts')}
      testID="cash-on-hand"
    >
      <AppText color="onHeaderSecondary">{t('home.cashOnHand')}</AppText>
      <TotalText
        total={report.cash}
        currency={report.base_currency}
        precision="exact"
        variant="hero"
        color="onHeader"
        hasSmallFraction
      />
      <View style={styles.accountLink}>
        <AppText variant="secondary" color="onHeaderSecondary">
          {t('home.accountCount', { count: report.cash_account_count })}
        </AppText>
        <Icon name="chevron-forward" size={13} color="onHeaderSecondary" />
      </View>
    </TapTarget>
  );
}

function CashSkeleton() {
  return (
    <View style={styles.skeleton}>
      <SkeletonBlock isOnHeader width={96} />
      <SkeletonBlock isOnHeader width={210} height={40} />
      <SkeletonBlock isOnHeader width={72} />
    </View>
  );
}

function RunwaySkeleton() {
  return (
    <Panel style={styles.skeleton}>
      <SkeletonBlock width={60} />
      <SkeletonBlock width={150} height={24} />
      <SkeletonBlock width={180} />
    </Panel>
  );
}

export function HomeHeader({ report, isLoading }: Props) {
  const { data: profile } = useProfile();

  return (
    <ScreenHeader
      overlappingCard={
        report ? (
          <RunwayCard report={report} />
        ) : (
          isLoading && <RunwaySkeleton />
        )
      }
    >
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="section"
          color="onHeader"
          numberOfLines={1}
          style={styles.title}
        >
          {profile?.business_name}
        </AppText>
        {report && <Freshness report={report} />}
      </View>
      {report ? <CashSummary report={report} /> : isLoading && <CashSkeleton />}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
  // A sync status that leaves the name less than flexBasis wraps onto its own line.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  accountLink: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  skeleton: { gap: spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HomeReport } from '../../../api/reports';
import {
  AppText,
  CategoryIcon,
  MeterBar,
  Panel,
  TapTarget,
  TextButton,
} from '../../../components';
import {
  getCategoryFilter,
  TotalText,
  useOpenTransactions,
} from '../../../components/reports';
import { spacing } from '../../../theme';
import { getCategoryAppearance, useFormat } from '../../../utils';

export function TopCategories({ report }: { report: HomeReport }) {
  const { t } = useTranslation();
  const { getCategoryName } = useFormat();
  const navigation = useNavigation();
  const openTransactions = useOpenTransactions();
  const { month, top_categories: rows } = report;
  const largestAmount = Math.max(...rows.map(row => Number(row.spend.amount)));

  return (
    <Panel
      title={t('home.topCategories.title')}
      action={
        <TextButton
          label={t('home.topCategories.compare')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Analysis' })}
          style={styles.compare}
        />
      }
    >
      {rows.length === 0 && (
        <AppText color="textSecondary">{t('home.topCategories.empty')}</AppText>
      )}
      {rows.map(({ category, spend }) => (
        <TapTarget
          key={category?.id ?? 'uncategorized'}
          onPress={() =>
            openTransactions({
              month,
              flow: 'spend',
              ...getCategoryFilter(category),
            })
          }
          style={styles.row}
        >
          <CategoryIcon category={category} />
          <View style={styles.details}>
            <View style={styles.labels}>
              <AppText variant="bodyMedium" style={styles.name}>
                {getCategoryName(category)}
              </AppText>
              <TotalText total={spend} currency={report.base_currency} />
            </View>
            <MeterBar
              ratio={Number(spend.amount) / largestAmount}
              color={getCategoryAppearance(category).color}
            />
          </View>
        </TapTarget>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  details: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
  compare: { justifyContent: 'flex-end' },
});

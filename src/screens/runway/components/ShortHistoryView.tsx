import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccounts } from '../../../api/accounts';
import type { RunwayReport } from '../../../api/reports';
import {
  ActionButton,
  AppText,
  IconCircle,
  MeterBar,
  Panel,
} from '../../../components';
import { TotalText } from '../../../components/reports';
import { palette, spacing } from '../../../theme';
import { FigureLine } from './FigureLine';

const REQUIRED_MONTH_COUNT = 2;

export function ShortHistoryView({ report }: { report: RunwayReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const monthCount = report.burn_months.length;
  // Statements of a connected account would become a second account and count twice.
  const canImportHistory = useAccounts().data?.connections.length === 0;

  return (
    <>
      <Panel style={styles.panel}>
        <IconCircle icon="hourglass" color={palette.green} size={44} />
        <AppText role="heading" variant="section">
          {t('runway.shortHistory.progress', {
            months: monthCount,
            required: REQUIRED_MONTH_COUNT,
          })}
        </AppText>
        <MeterBar
          ratio={monthCount / REQUIRED_MONTH_COUNT}
          color={palette.green}
        />
        <AppText color="textSecondary">
          {t('runway.shortHistory.message')}
        </AppText>
        {canImportHistory && (
          <>
            <AppText color="textSecondary">
              {t('runway.shortHistory.importHint')}
            </AppText>
            <ActionButton
              variant="secondary"
              icon="document-text-outline"
              label={t('runway.shortHistory.action')}
              onPress={() => navigation.navigate('StatementImport')}
            />
          </>
        )}
      </Panel>
      <Panel>
        <FigureLine label={t('home.cashOnHand')}>
          <TotalText
            total={report.cash}
            currency={report.base_currency}
            variant="section"
          />
        </FigureLine>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UnusualTransaction } from '../../../api/reports';
import { useQueueEdit } from '../../../api/transactions';
import {
  ActionButton,
  AmountText,
  AppText,
  ListRow,
  Panel,
  showToast,
} from '../../../components';
import { useRunwayText } from '../../../components/reports';
import { selectEdits } from '../../../state/editQueueSlice';
import { useAppSelector } from '../../../state/hooks';
import { createStyles, radius, spacing } from '../../../theme';
import { useFormat } from '../../../utils';
import { FigureLine } from './FigureLine';

interface Props {
  /** Largest first. */
  transactions: readonly UnusualTransaction[];
}

/** Asks about the first of `transactions` that has no answer waiting in the edit queue. */
export function UnusualTransactionPrompt({ transactions }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortDate } = useFormat();
  const { getRunwayHeadline } = useRunwayText();
  const navigation = useNavigation();
  const queueEdit = useQueueEdit();
  const answeredIds = useAppSelector(selectEdits)
    .filter(edit => edit.changes.is_one_time !== undefined)
    .flatMap(edit => edit.transactionIds);

  const transaction = transactions.find(({ id }) => !answeredIds.includes(id));
  if (!transaction) {
    return null;
  }
  const transactionId = transaction.id;

  function setOneTime(isOneTime: boolean) {
    queueEdit({
      transactionIds: [transactionId],
      changes: { is_one_time: isOneTime },
    });
  }

  function excludeTransaction() {
    setOneTime(true);
    showToast({
      tone: 'success',
      message: translate => translate('runway.unusual.excluded'),
      action: {
        label: translate => translate('runway.unusual.undo'),
        onPress: () => setOneTime(false),
      },
    });
  }

  return (
    <Panel>
      <AppText role="heading" variant="section">
        {t('runway.unusual.title')}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {t('runway.unusual.message')}
      </AppText>
      <ListRow
        title={transaction.merchant_name}
        subtitle={formatShortDate(transaction.posted_date)}
        numberOfLines={2}
        figure={
          <AmountText
            isSigned
            amount={transaction.amount}
            currency={transaction.currency}
            precision="whole"
          />
        }
        onPress={() =>
          navigation.navigate('TransactionDetail', { transactionId })
        }
      />
      <View style={styles.outcome}>
        <FigureLine label={t('runway.unusual.without')}>
          <AppText variant="bodyStrong">
            {getRunwayHeadline(transaction.runway_without)}
          </AppText>
        </FigureLine>
      </View>
      <View style={styles.actions}>
        <ActionButton
          variant="secondary"
          label={t('runway.unusual.keep')}
          onPress={() => setOneTime(false)}
          style={styles.action}
        />
        <ActionButton
          label={t('runway.unusual.exclude')}
          onPress={excludeTransaction}
          style={styles.action}
        />
      </View>
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  outcome: {
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.warningTint,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  action: { flexGrow: 1, flexShrink: 1 },
}));

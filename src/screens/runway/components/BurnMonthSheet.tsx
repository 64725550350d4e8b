import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BurnMonth, Total } from '../../../api/reports';
import type { TransactionFilters } from '../../../app/navigation/types';
import {
  AmountText,
  Divider,
  IconCircle,
  ListRow,
  Sheet,
} from '../../../components';
import { TotalText, useOpenTransactions } from '../../../components/reports';
import { palette, spacing } from '../../../theme';
import { useFormat } from '../../../utils';
import { FigureLine } from './FigureLine';

interface Props {
  /** The sheet is open while this is set. */
  burnMonth: BurnMonth | undefined;
  currency: string;
  onClose: () => void;
}

interface BreakdownProps {
  burnMonth: BurnMonth;
  currency: string;
  onOpenTransactions: (filters: TransactionFilters) => void;
}

function BurnBreakdown({
  burnMonth,
  currency,
  onOpenTransactions,
}: BreakdownProps) {
  const { t } = useTranslation();
  const {
    month,
    one_time_outflow: oneTimeOutflow,
    net_burn: netBurn,
  } = burnMonth;
  const oneTimeNet = -Number(oneTimeOutflow.amount);
  const renderTotal = (total: Total) => (
    <TotalText total={total} currency={currency} precision="exact" />
  );

  return (
    <View>
      <ListRow
        leading={<IconCircle icon="arrow-up" color={palette.red} />}
        title={t('home.spend')}
        trailing={renderTotal(burnMonth.spend)}
        hasChevron
        onPress={() => onOpenTransactions({ month, flow: 'spend' })}
      />
      <ListRow
        leading={<IconCircle icon="arrow-down" color={palette.green} />}
        title={t('home.income')}
        trailing={renderTotal(burnMonth.income)}
        hasChevron
        onPress={() => onOpenTransactions({ month, flow: 'income' })}
      />
      {oneTimeNet !== 0 && (
        <ListRow
          leading={<IconCircle icon="flash-off" color={palette.amber} />}
          title={t('runway.burn.oneTimeItems')}
          subtitle={t('runway.burn.oneTimeCaption')}
          trailing={
            <AmountText
              isSigned
              amount={oneTimeNet}
              currency={currency}
              isApproximate={oneTimeOutflow.is_approximate}
            />
          }
          hasChevron
          onPress={() =>
            onOpenTransactions({ month, one_time: true, pending: false })
          }
        />
      )}
      <View style={styles.result}>
        <Divider />
        <FigureLine
          isResult
          label={t(
            Number(netBurn.amount) < 0
              ? 'runway.burn.surplus'
              : 'runway.burn.netBurn',
          )}
        >
          <TotalText
            total={netBurn}
            currency={currency}
            precision="exact"
            sign="never"
            variant="section"
          />
        </FigureLine>
      </View>
    </View>
  );
}

export function BurnMonthSheet({ burnMonth, currency, onClose }: Props) {
  const { formatDate } = useFormat();
  const openTransactions = useOpenTransactions();

  return (
    <Sheet
      isOpen={burnMonth !== undefined}
      onClose={onClose}
      title={burnMonth ? formatDate(burnMonth.month, 'yearMonth') : ''}
    >
      {burnMonth && (
        <BurnBreakdown
          burnMonth={burnMonth}
          currency={currency}
          onOpenTransactions={filters => {
            onClose();
            openTransactions(filters);
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.lg, marginTop: spacing.sm },
});

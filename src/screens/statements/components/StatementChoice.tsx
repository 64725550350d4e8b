import { useTranslation } from 'react-i18next';

import type { StatementOverview } from '../../../api/statements';
import { IconCircle, ListRow, RowGroup } from '../../../components';
import { AccountTypeIcon } from '../../../components/banking/AccountTypeIcon';
import { palette } from '../../../theme';
import { joinDetails, useFormat } from '../../../utils';
import { StepHeading } from './StepHeading';

interface Props {
  statements: StatementOverview[];
  onChoose: (index: number) => void;
}

export function StatementChoice({ statements, onChoose }: Props) {
  const { t } = useTranslation();
  const { formatNumber, getCurrencyName } = useFormat();

  function renderStatement(statement: StatementOverview) {
    const { account_type: type, currency, row_count: count } = statement;
    const names = [
      type && t(`accounts.type.${type}`),
      statement.account_label,
      currency && getCurrencyName(currency),
    ];
    return (
      <ListRow
        key={statement.index}
        title={joinDetails(names) || t('statements.part.unnamed')}
        subtitle={t('statements.part.rowCount', {
          count,
          total: formatNumber(count),
        })}
        leading={
          type ? (
            <AccountTypeIcon type={type} />
          ) : (
            <IconCircle icon="cash" color={palette.green} size={36} />
          )
        }
        onPress={() => onChoose(statement.index)}
      />
    );
  }

  return (
    <>
      <StepHeading
        title={t('statements.part.title')}
        message={t('statements.part.message')}
      />
      <RowGroup>{statements.map(renderStatement)}</RowGroup>
    </>
  );
}

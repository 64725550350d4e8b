import { useTranslation } from 'react-i18next';

import {
  listConnectedAccounts,
  useAccounts,
  type Account,
} from '../../../api/accounts';
import type { AccountType, UploadChoices } from '../../../api/statements';
import { ListRow, RowGroup, Skeleton, SkeletonRows } from '../../../components';
import { AccountTypeIcon } from '../../../components/banking/AccountTypeIcon';
import { QueryView } from '../../../components/query';
import { joinDetails, useFormat } from '../../../utils';
import { StepHeading } from './StepHeading';

const ACCOUNT_TYPES = ['checking', 'savings', 'credit'] as const;

interface Props {
  /** The type that the file states, which a new account then has. */
  fileAccountType: AccountType | null;
  onChoose: (choices: UploadChoices) => void;
}

export function AccountChoice({ fileAccountType, onChoose }: Props) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const query = useAccounts();

  function renderAccount(account: Account) {
    const dataEnd =
      account.data_end_date &&
      t('accounts.imported.dataEnd', {
        date: formatShortDate(account.data_end_date),
      });
    return (
      <ListRow
        key={account.id}
        title={account.name}
        subtitle={joinDetails([account.currency, account.mask, dataEnd])}
        leading={<AccountTypeIcon type={account.type} />}
        onPress={() => onChoose({ account_id: account.id })}
      />
    );
  }

  function renderGroup(label: string, accounts: Account[]) {
    return (
      accounts.length > 0 && (
        <RowGroup label={label}>{accounts.map(renderAccount)}</RowGroup>
      )
    );
  }

  return (
    <>
      <StepHeading title={t('statements.account.title')} />
      <QueryView
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonRows count={2} />
          </Skeleton>
        }
      >
        {accountList => (
          <>
            {renderGroup(
              t('statements.account.existing'),
              accountList.imported_accounts,
            )}
            {renderGroup(
              t('statements.account.connected'),
              listConnectedAccounts(accountList),
            )}
          </>
        )}
      </QueryView>
      <RowGroup label={t('statements.account.new')}>
        {(fileAccountType ? [fileAccountType] : ACCOUNT_TYPES).map(type => (
          <ListRow
            key={type}
            title={t(`accounts.type.${type}`)}
            subtitle={t(`statements.account.hints.${type}`)}
            leading={<AccountTypeIcon type={type} />}
            onPress={() => onChoose({ account_type: type })}
          />
        ))}
      </RowGroup>
    </>
  );
}

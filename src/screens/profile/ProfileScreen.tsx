import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { listAllAccounts, useAccounts } from '../../api/accounts';
import { useCategories } from '../../api/categories';
import { useProfile } from '../../api/profile';
import { useRefresh } from '../../api/useRefresh';
import {
  IconCircle,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonRows,
} from '../../components';
import { ExportAllRow } from '../../components/export/ExportAllRow';
import { LockRow } from '../../components/lock/LockRow';
import { QueryView } from '../../components/query';
import { palette } from '../../theme';
import { AppearanceRow } from './components/AppearanceRow';
import { BaseCurrencyRow } from './components/BaseCurrencyRow';
import { BusinessSummary } from './components/BusinessSummary';
import { BusinessTypeRow } from './components/BusinessTypeRow';
import { DeleteAccountRow } from './components/DeleteAccountRow';
import { LanguageRow } from './components/LanguageRow';
import { SignOutRow } from './components/SignOutRow';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileQuery = useProfile();
  const accountList = useAccounts().data;
  const accountCount = accountList && listAllAccounts(accountList).length;
  const categoryCount = useCategories().data?.filter(
    category => !category.archived,
  ).length;
  const refreshProfile = useRefresh(['profile', 'accounts', 'categories']);

  return (
    <Screen
      header={<ScreenHeader title={t('profile.title')} />}
      onRefresh={refreshProfile}
    >
      <QueryView
        query={profileQuery}
        skeleton={
          <Skeleton>
            <SkeletonRows count={1} />
            <SkeletonRows count={4} />
          </Skeleton>
        }
      >
        {profile =>
          profile && (
            <>
              <BusinessSummary
                profile={profile}
                onPress={() => navigation.navigate('BusinessDetails')}
              />
              <RowGroup label={t('profile.groups.business')}>
                <BusinessTypeRow businessType={profile.business_type} />
                <BaseCurrencyRow baseCurrency={profile.base_currency} />
                <ListRow
                  title={t('profile.accounts')}
                  value={accountCount?.toString()}
                  leading={<IconCircle icon="wallet" color={palette.blue} />}
                  onPress={() => navigation.navigate('Accounts')}
                />
                <ListRow
                  title={t('profile.categories')}
                  value={categoryCount?.toString()}
                  leading={
                    <IconCircle icon="pricetags" color={palette.violet} />
                  }
                  onPress={() => navigation.navigate('Categories')}
                />
                <ExportAllRow />
              </RowGroup>
            </>
          )
        }
      </QueryView>
      <RowGroup label={t('profile.groups.app')}>
        <LockRow />
        <LanguageRow />
        <AppearanceRow />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
    </Screen>
  );
}

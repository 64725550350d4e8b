import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBankRefresh } from '../../api/connections';
import { useCreditCards, type CreditCardsReport } from '../../api/creditCards';
import {
  EmptyView,
  HeaderFigure,
  HeaderFigureSkeleton,
  Screen,
  ScreenHeader,
} from '../../components';
import { ReconnectBanners } from '../../components/banking/ReconnectBanners';
import { QueryView } from '../../components/query';
import { ReportNotices } from '../../components/reports';
import { useFormat } from '../../utils';
import { CardPanel } from './components/CardPanel';
import { CardsSkeleton } from './components/CardsSkeleton';

function TotalOwed({ report }: { report: CreditCardsReport }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { amount, is_approximate: isApproximate } = report.total_owed;
  const count = report.cards.length;
  return (
    <HeaderFigure
      figure={formatMoney(amount, report.base_currency, {
        sign: 'never',
        isApproximate,
      })}
      caption={
        Number(amount) < 0
          ? t('creditCards.totalInCredit', { count })
          : t('creditCards.totalOwed', { count })
      }
    />
  );
}

export function CreditCardsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCreditCards();
  const refreshBanks = useBankRefresh();

  function renderCards(report: CreditCardsReport) {
    if (report.cards.length === 0) {
      return (
        <EmptyView
          icon="card"
          title={t('creditCards.empty.title')}
          message={t('creditCards.empty.message')}
          action={{
            label: t('creditCards.empty.action'),
            onPress: () => navigation.navigate('Accounts'),
          }}
        />
      );
    }
    return (
      <>
        <ReconnectBanners />
        <ReportNotices report={report} />
        {report.cards.map((card, index) => (
          <CardPanel key={card.account_id} card={card} index={index} />
        ))}
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('creditCards.title')} onBack={navigation.goBack}>
          {query.isLoading && <HeaderFigureSkeleton />}
          {query.data && query.data.cards.length > 0 && (
            <TotalOwed report={query.data} />
          )}
        </ScreenHeader>
      }
      onRefresh={refreshBanks}
    >
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {renderCards}
      </QueryView>
    </Screen>
  );
}

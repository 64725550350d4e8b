import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle, ListRow } from '../../../components';
import { CurrencySheet } from '../../../components/forms/CurrencySheet';
import { useOfflineReason } from '../../../components/query';
import { palette } from '../../../theme';
import { useSaveProfile } from '../useSaveProfile';

export function BaseCurrencyRow({ baseCurrency }: { baseCurrency: string }) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const { saveProfile, isPending } = useSaveProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('common.business.currency')}
        subtitle={offlineReason}
        value={baseCurrency}
        leading={<IconCircle icon="cash" color={palette.green} />}
        isDisabled={offlineReason !== undefined}
        isPending={isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <CurrencySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('common.business.currency')}
        selectedCurrency={baseCurrency}
        onSelect={currency =>
          currency !== baseCurrency && saveProfile({ base_currency: currency })
        }
      />
    </>
  );
}

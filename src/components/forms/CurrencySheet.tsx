import { useTranslation } from 'react-i18next';
import { useCurrencies } from '../../api/currencies';
import { useFormat } from '../../utils';
import { Skeleton, SkeletonRows } from '../feedback/Skeleton';
import { OptionSheet } from '../overlays/OptionSheet';
import type { OverlayProps } from '../overlays/Overlay';
import { QueryView } from '../query';

interface Props extends OverlayProps {
  title: string;
  selectedCurrency: string | null;
  onSelect: (currency: string) => void;
}

const COMMON_CURRENCIES = ['USD', 'TWD', 'CNY', 'HKD', 'EUR', 'GBP'];

/** Offers the currencies that have exchange rates, the common ones first. */
export function CurrencySheet({
  selectedCurrency,
  onSelect,
  ...sheetProps
}: Props) {
  const { t } = useTranslation();
  const { getCurrencyName } = useFormat();
  const query = useCurrencies();
  const codes = query.data?.currencies.map(({ code }) => code) ?? [];
  const orderedCodes = new Set([
    ...COMMON_CURRENCIES.filter(code => codes.includes(code)),
    ...codes,
  ]);

  return (
    <OptionSheet
      {...sheetProps}
      searchLabel={t('common.searchCurrencies')}
      options={[...orderedCodes].map(code => ({
        value: code,
        label: getCurrencyName(code),
        description: code,
      }))}
      selectedValue={selectedCurrency ?? ''}
      onSelect={onSelect}
      footer={
        !query.data && (
          <QueryView
            query={query}
            skeleton={
              <Skeleton>
                <SkeletonRows count={6} />
              </Skeleton>
            }
          >
            {() => null}
          </QueryView>
        )
      }
    />
  );
}

import { useTranslation } from 'react-i18next';

import { Banner } from '../feedback/Banner';

/** Names the currencies that a total leaves out because they have no exchange rate. */
export function OmittedCurrenciesBanner({
  currencies,
}: {
  currencies: string[];
}) {
  const { t } = useTranslation();
  if (currencies.length === 0) {
    return null;
  }
  return (
    <Banner
      message={t('accounts.omittedCurrencies', {
        currencies: currencies.join(', '),
      })}
    />
  );
}

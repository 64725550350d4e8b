import { useTranslation } from 'react-i18next';

import type { OutdatedSource } from '../../api/reports';
import { useFormat } from '../../utils';
import { Banner } from '../feedback/Banner';

interface Props {
  report: {
    omitted_currencies: string[];
    outdated_sources?: readonly OutdatedSource[];
  };
}

/** Names what a report's figures leave out: out-of-date sources and currencies without a rate. */
export function ReportNotices({ report }: Props) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { omitted_currencies: currencies, outdated_sources: sources = [] } =
    report;

  const sourceMessages = sources.map(source =>
    t(
      source.is_imported
        ? 'home.notices.outdatedStatement'
        : 'home.notices.outdatedConnection',
      {
        name: source.name,
        date: formatShortDate(source.data_end_date),
      },
    ),
  );

  return (
    <>
      {sources.length > 0 && (
        <Banner icon="time" message={sourceMessages.join('\n')} />
      )}
      {currencies.length > 0 && (
        <Banner
          message={t('home.notices.omittedCurrencies', {
            currencies: currencies.join(', '),
          })}
        />
      )}
    </>
  );
}

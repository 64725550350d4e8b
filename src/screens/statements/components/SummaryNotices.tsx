import { useTranslation } from 'react-i18next';

import type { SummaryStep } from '../../../api/statements';
import { Banner } from '../../../components';

export function SummaryNotices({ summary }: { summary: SummaryStep }) {
  const { t } = useTranslation();
  return (
    <>
      {summary.new_count === 0 && summary.duplicate_count > 0 && (
        <Banner tone="positive" message={t('statements.summary.nothingNew')} />
      )}
      {summary.overlapping_account_name !== null && (
        <Banner
          message={t('statements.summary.overlap', {
            name: summary.overlapping_account_name,
          })}
        />
      )}
      {summary.warnings.map(warning => (
        <Banner key={warning} message={t(`statements.warnings.${warning}`)} />
      ))}
    </>
  );
}

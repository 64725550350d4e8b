import { useTranslation } from 'react-i18next';

import type { SummaryStep } from '../../../api/statements';
import { Banner } from '../../../components';

interface Props {
  summary: SummaryStep;
  /** False when the owner asked for a new account. */
  isAccountChosen: boolean;
  /** Set when the chosen account is an imported one. */
  importedAccountName: string | undefined;
}

export function SummaryNotices({
  summary,
  isAccountChosen,
  importedAccountName,
}: Props) {
  const { t } = useTranslation();
  const target = summary.connected_account_name;
  const isRecognized =
    target !== null && (!isAccountChosen || importedAccountName !== undefined);
  return (
    <>
      {isRecognized && (
        <Banner
          tone="positive"
          icon="link"
          message={
            importedAccountName === undefined
              ? t('statements.connected.recognized', { target })
              : t('statements.connected.merges', {
                  name: importedAccountName,
                  target,
                })
          }
        />
      )}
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

import { useTranslation } from 'react-i18next';

import type { SummaryStep } from '../../../api/statements';
import { AppText, Badge, Panel } from '../../../components';

interface Props {
  name: string;
  summary: SummaryStep;
}

/** Takes the place of the account form, because the name and the balance are the bank's. */
export function ConnectedAccountPanel({ name, summary }: Props) {
  const { t } = useTranslation();
  return (
    <Panel
      title={name}
      action={<Badge label={t(`accounts.type.${summary.account_type}`)} />}
    >
      <AppText variant="secondary" color="textSecondary">
        {t('statements.connected.message')}
      </AppText>
    </Panel>
  );
}

import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../state/hooks';

/** Returns the text that explains a disabled action, or undefined while online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation();
  return useIsOnline() ? undefined : t('common.offline.actionUnavailable');
}

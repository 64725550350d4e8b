import type { ReactNode } from 'react';

import { OfflineNoticeProvider } from '../../components/query/OfflineNoticeProvider';

/** A navigator's `screenLayout`: gives each screen the offline notice for its own data. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <OfflineNoticeProvider>{children}</OfflineNoticeProvider>;
}

import type { Connection } from '../../api/accounts';
import {
  useIsLinkInProgress,
  useLinkBank,
  type Institution,
} from '../../api/bankLink';
import { useIsOnline } from '../../state/hooks';
import { showErrorToast, showToast } from '../overlays/toast';

const OUTCOME_TONES = {
  linked: 'success',
  cancelled: 'info',
  denied: 'info',
  failed: 'error',
} as const;

/** Starts Connect or Reconnect, and reports the outcome in a toast. */
export function useLinkFlow() {
  const mutation = useLinkBank();
  const isOnline = useIsOnline();
  const isLinkInProgress = useIsLinkInProgress();

  async function runFlow(institution: Institution, connectionId?: string) {
    try {
      const { outcome } = await mutation.mutateAsync({
        institution_id: institution.id,
        connection_id: connectionId,
      });
      showToast({
        tone: OUTCOME_TONES[outcome],
        message: t =>
          t(`accounts.link.${outcome}`, { institution: institution.name }),
      });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    connect: (institution: Institution) => runFlow(institution),
    reconnect: ({ id, institution_id, institution_name }: Connection) =>
      runFlow({ id: institution_id, name: institution_name }, id),
    canStart: isOnline && !isLinkInProgress,
    isPending: mutation.isPending,
    linkedConnectionId:
      mutation.data?.outcome === 'linked' ? mutation.data.connectionId : null,
  };
}

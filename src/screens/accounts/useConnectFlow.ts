import { useState } from 'react';

import { useInstitutions, type Institution } from '../../api/bankLink';
import { waitWhileOnline } from '../../api/waitWhileOnline';
import { showErrorToast } from '../../components';
import { useLinkFlow } from '../../components/banking/useLinkFlow';

type ConnectFlow = ReturnType<typeof useConnectFlow>;

export interface AddAccountProps {
  connectFlow: ConnectFlow;
  onImport: () => void;
}

/** Connects a new bank, first asking which one if the server offers several. */
export function useConnectFlow() {
  const institutionsQuery = useInstitutions();
  const linkFlow = useLinkFlow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isLoadingInstitutions, setIsLoadingInstitutions] = useState(false);

  async function loadInstitutions(): Promise<Institution[]> {
    setIsLoadingInstitutions(true);
    const result = await waitWhileOnline(institutionsQuery.refetch());
    setIsLoadingInstitutions(false);
    if (result?.error) {
      showErrorToast(result.error);
    }
    return result?.data ?? [];
  }

  async function start() {
    const institutions = institutionsQuery.data ?? (await loadInstitutions());
    if (institutions.length > 1) {
      setIsSheetOpen(true);
    } else if (institutions[0]) {
      await linkFlow.connect(institutions[0]);
    }
  }

  return {
    start,
    canStart: linkFlow.canStart,
    isPending: isLoadingInstitutions || linkFlow.isPending,
    /** False once the server is known to have no institution configured. */
    isSupported: institutionsQuery.data?.length !== 0,
    linkedConnectionId: linkFlow.linkedConnectionId,
    institutionSheetProps: {
      institutions: institutionsQuery.data ?? [],
      isOpen: isSheetOpen,
      onClose: () => setIsSheetOpen(false),
      onSelect: linkFlow.connect,
    },
  };
}

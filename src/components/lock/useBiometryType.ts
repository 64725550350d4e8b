import { useEffect, useState } from 'react';

import type { BiometryType } from '../../services/biometrics';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../state/hooks';

/** Undefined until known. Reads again on return to the app, as from the phone's settings. */
export function useBiometryType(): BiometryType | null | undefined {
  const { biometrics } = useServices();
  const isAppActive = useAppSelector(state => state.lock.isAppActive);
  const [biometryType, setBiometryType] = useState<BiometryType | null>();

  useEffect(() => {
    void biometrics.getBiometryType().then(setBiometryType);
  }, [biometrics, isAppActive]);

  return biometryType;
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InertContext } from '../../components';
import { useAppSelector } from '../../state/hooks';
import {
  selectIsAppBlocked,
  selectLockStatus,
} from '../../state/lockSelectors';
import { LockLayout } from './components/LockLayout';
import { LockScreen } from './LockScreen';
import { LockSetupScreen } from './LockSetupScreen';

/** Hides `children` while locked but keeps them mounted, so that screens, sheets and a bank link continue. */
export function LockGate({ children }: { children: ReactNode }) {
  const status = useAppSelector(selectLockStatus);
  const isBlocked = useAppSelector(selectIsAppBlocked);
  const challenge = useAppSelector(state => state.lock.challenge);

  return (
    <>
      <View
        aria-hidden={isBlocked}
        collapsable={false}
        style={[styles.content, isBlocked && styles.blocked]}
      >
        <InertContext value={isBlocked}>{children}</InertContext>
      </View>
      {status === 'obscured' && <LockLayout />}
      {status === 'locked' && challenge && <LockScreen challenge={challenge} />}
      {status === 'setupRequired' && <LockSetupScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would destroy the native views and their scroll positions.
  blocked: { opacity: 0, pointerEvents: 'none' },
});

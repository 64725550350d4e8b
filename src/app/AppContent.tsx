import { NavigationContainer } from '@react-navigation/native';

import { OverlayHost } from '../components';
import { LockGate } from '../screens/lock/LockGate';
import { useAppSelector } from '../state/hooks';
import { selectIsSignedIn } from '../state/sessionSlice';
import { useNavigationTheme } from '../theme';
import { RootNavigator } from './navigation/RootNavigator';
import { useProfileSync } from './useProfileSync';
import { useStatusToasts } from './useStatusToasts';

/** Runs the hooks that need a session. */
function SignedInEffects() {
  useProfileSync();
  return null;
}

export function AppContent() {
  const navigationTheme = useNavigationTheme();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  useStatusToasts();

  return (
    <LockGate>
      <OverlayHost>
        {isSignedIn && <SignedInEffects />}
        {/* Without the key, a session that ends while locked would show its last screen during the transition. */}
        <NavigationContainer key={String(isSignedIn)} theme={navigationTheme}>
          <RootNavigator />
        </NavigationContainer>
      </OverlayHost>
    </LockGate>
  );
}

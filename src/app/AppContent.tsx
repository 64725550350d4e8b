import { NavigationContainer } from '@react-navigation/native';

import { OverlayHost } from '../components';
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
    <OverlayHost>
      {isSignedIn && <SignedInEffects />}
      <NavigationContainer theme={navigationTheme}>
        <RootNavigator />
      </NavigationContainer>
    </OverlayHost>
  );
}

import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useCallback,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { ToastHost } from './ToastHost';

interface OverlayStack {
  topId: string | undefined;
  /** Pushes `id` and returns the function that removes it. */
  registerOverlay: (id: string) => () => void;
}

export const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Draws sheets, dialogs and toasts above `children`, inside the React tree, so that an ancestor can cover them. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const topId = openIds[openIds.length - 1];

  const registerOverlay = useCallback((id: string) => {
    // A toast from an earlier action would cover the overlay's buttons.
    Toast.hide();
    setOpenIds(ids => [...ids, id]);
    return () => setOpenIds(ids => ids.filter(openId => openId !== id));
  }, []);
  const stack = useMemo(
    () => ({ topId, registerOverlay }),
    [topId, registerOverlay],
  );

  return (
    <OverlayStackContext value={stack}>
      <PortalProvider>
        <View
          aria-hidden={topId !== undefined}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
      <ToastHost />
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from '../overlays/DiscardDialog';

/** Asks for confirmation before the enclosing screen is left while `hasChanges`. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function leaveScreen() {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <DiscardDialog
      isOpen={blockedAction !== undefined}
      onClose={() => setBlockedAction(undefined)}
      onConfirm={leaveScreen}
    />
  );
}

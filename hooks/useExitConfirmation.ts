import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface ExitConfirmation {
  /** True while a back button, a swipe or Android's back key awaits the user's answer. */
  isPending: boolean;
  confirmExit(): void;
  cancelExit(): void;
  /** Lets the next navigation leave without confirmation. Call it after a save. */
  allowExit(): void;
}

export function useExitConfirmation(hasUnsavedChanges: boolean): ExitConfirmation {
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isExitAllowedRef.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  return {
    isPending: pendingAction !== null,
    cancelExit: () => setPendingAction(null),
    confirmExit() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    allowExit() {
      isExitAllowedRef.current = true;
    },
  };
}

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';

import { useModal } from './use-modal';

export interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
  /** Allows removal with no confirmation. Call it once the edits are saved. */
  disableGuard(): void;
}

/** Intercepts any removal of the current screen while `hasUnsavedEdits` is true. */
export function useDiscardGuard(hasUnsavedEdits: boolean): DiscardGuard {
  const navigation = useNavigation();
  const dialog = useModal<NavigationAction>();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (isDisabled.current) navigation.dispatch(data.action);
    else dialog.open(data.action);
  });

  return {
    isConfirming: dialog.isOpen,
    cancelDiscard: dialog.close,
    confirmDiscard() {
      dialog.close();
      if (dialog.value) navigation.dispatch(dialog.value);
    },
    disableGuard() {
      isDisabled.current = true;
    },
  };
}

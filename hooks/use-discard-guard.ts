import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';

import { useModal } from './use-modal';

export interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
  /** Lets the screen close without a question, once its edits are saved. */
  release(): void;
}

/** Holds back any removal of the current screen while `hasUnsavedEdits` is true. */
export function useDiscardGuard(hasUnsavedEdits: boolean): DiscardGuard {
  const navigation = useNavigation();
  const dialog = useModal<NavigationAction>();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (isReleased.current) navigation.dispatch(data.action);
    else dialog.open(data.action);
  });

  return {
    isConfirming: dialog.isOpen,
    cancelDiscard: dialog.close,
    confirmDiscard() {
      dialog.close();
      if (dialog.value) navigation.dispatch(dialog.value);
    },
    release() {
      isReleased.current = true;
    },
  };
}

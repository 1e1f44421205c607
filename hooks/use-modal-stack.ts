import { useEffect, useEffectEvent, useId } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from './use-stores';

export function useHasOpenModal(): boolean {
  return useStore(useStores().overlay, (state) => state.modalIds.length > 0);
}

/** Registers an open modal, routes Android's back button to it, and returns whether it is on top. */
export function useModalStackEntry(isOpen: boolean, onClose: () => void): boolean {
  const id = useId();
  const { overlay } = useStores();
  const onBackPress = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return;
    overlay.getState().addModal(id);
    return () => overlay.getState().removeModal(id);
  }, [id, isOpen, overlay]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  return useStore(overlay, (state) => state.modalIds.at(-1) === id);
}

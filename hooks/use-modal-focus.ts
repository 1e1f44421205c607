import { useEffect, useRef, type RefObject } from 'react';
import type { GestureResponderEvent, HostInstance } from 'react-native';

import { durationsMs } from '@/styles/tokens';

import { useServices } from './use-services';
import { useStores } from './use-stores';

// React Native cannot report which view has the screen reader's focus, so controls record each
// press. A module variable keeps that free of a hook in every control.
const lastPress: { control?: HostInstance } = {};

/** Records the control that receives the focus again if `event` opens a modal. */
export function recordPressedControl(event?: GestureResponderEvent): void {
  lastPress.control = event?.currentTarget;
}

/**
 * Moves the screen reader's focus to the returned ref when a modal opens, and back to the control
 * that opened it when it closes. Both wait for the transition, as a hidden view takes no focus.
 */
export function useModalFocus<Title extends HostInstance>(
  isOpen: boolean,
): RefObject<Title | null> {
  const { system } = useServices();
  const { overlay } = useStores();
  const titleRef = useRef<Title>(null);

  useEffect(() => {
    if (!isOpen) return;
    const opener = lastPress.control;
    const timer = setTimeout(() => {
      if (titleRef.current) system.setAccessibilityFocus(titleRef.current);
    }, durationsMs.normal);

    return () => {
      clearTimeout(timer);
      // A modal that replaces this one inherits `opener`, and keeps the focus until it closes.
      lastPress.control = opener;
      const previousModalIds = overlay.getState().modalIds;
      setTimeout(() => {
        const isReplaced = overlay.getState().modalIds.some((id) => !previousModalIds.includes(id));
        if (opener && !isReplaced) system.setAccessibilityFocus(opener);
      }, durationsMs.normal);
    };
  }, [isOpen, overlay, system]);

  return titleRef;
}

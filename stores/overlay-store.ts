import { createStore, type StoreApi } from 'zustand';

export interface ToastMessage {
  text: string;
  tone: 'info' | 'error';
}

interface OverlayState {
  /** Open sheets and dialogs, bottom to top. */
  modalIds: string[];
  toast: ToastMessage | null;
  addModal(id: string): void;
  removeModal(id: string): void;
  setToast(toast: ToastMessage | null): void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set, get) => ({
    modalIds: [],
    toast: null,
    addModal: (id) => set({ modalIds: [...get().modalIds, id] }),
    removeModal: (id) => set({ modalIds: get().modalIds.filter((modalId) => modalId !== id) }),
    setToast: (toast) => set({ toast }),
  }));
}

import type { ToastMessage } from '@/stores/overlay-store';

import { useStores } from './use-stores';

export function useShowToast(): (text: string, tone?: ToastMessage['tone']) => void {
  const { overlay } = useStores();
  return (text, tone = 'info') => overlay.getState().setToast({ text, tone });
}

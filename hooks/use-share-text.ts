import { useServices } from './use-services';
import { useShowToast } from './use-toast';

/** Returns a function that opens the system share sheet and reports a failure to the user. */
export function useShareText(): (text: string) => void {
  const { system } = useServices();
  const showToast = useShowToast();
  return (text) => {
    system.shareText(text).catch(() => showToast("Couldn't open sharing. Try again.", 'error'));
  };
}

import { useServices } from './use-services';
import { useShowToast } from './use-toast';

/** Returns a function that opens the system settings and reports a failure to the user. */
export function useOpenAppSettings(): () => void {
  const { system } = useServices();
  const showToast = useShowToast();
  return () => {
    system
      .openAppSettings()
      .catch(() => showToast("Couldn't open your phone's settings.", 'error'));
  };
}

import { useAppOpenAd } from '@/hooks/use-app-open-ad';
import { useEntitlementRefresh } from '@/hooks/use-entitlement-refresh';
import { useForegroundNotifications } from '@/hooks/use-foreground-notifications';

/** Work that starts once per launch, after stored data has loaded. It renders nothing. */
export function BackgroundTasks(): null {
  useEntitlementRefresh();
  useAppOpenAd();
  useForegroundNotifications();
  return null;
}

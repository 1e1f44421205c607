import { GRACE_PERIOD_MS, type ProStatus } from '@/domain/entitlement/entitlement';
import { formatDateWithYear } from '@/domain/time/format-date';
import { toEpochMs } from '@/domain/time/instant';
import type { IsoInstant } from '@/domain/time/types';
import { getDateInZone } from '@/domain/time/zone';

export function formatProStatus(
  status: ProStatus,
  expiresAt: IsoInstant | null,
  zone: string,
): { title: string; detail: string } {
  if (status === 'lifetime') return { title: 'Moonwake Pro', detail: 'Lifetime · never expires' };
  if (status === 'free') {
    return { title: 'Free plan', detail: 'Get Pro for any date, unlimited spots and no ads' };
  }
  if (status === 'expired' || expiresAt === null) {
    return { title: 'Pro has expired', detail: 'Your spots are safe. Renew to plan ahead again' };
  }

  const formatDate = (epochMs: number): string => formatDateWithYear(getDateInZone(epochMs, zone));
  const expiresAtMs = toEpochMs(expiresAt);
  const detail =
    status === 'subscribed'
      ? `Subscribed until ${formatDate(expiresAtMs)}`
      : `Go online by ${formatDate(expiresAtMs + GRACE_PERIOD_MS)} to confirm your renewal`;
  return { title: 'Moonwake Pro', detail };
}

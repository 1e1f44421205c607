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
  // `expiresAt` is set whenever `status` is subscribed or grace.
  const formatEndDate = (offsetMs: number): string =>
    formatDateWithYear(getDateInZone(toEpochMs(expiresAt ?? 0) + offsetMs, zone));

  switch (status) {
    case 'free':
      return { title: 'Free plan', detail: 'Get Pro for any date, unlimited spots and no ads' };
    case 'expired':
      return { title: 'Pro has expired', detail: 'Your spots are safe. Renew to plan ahead again' };
    case 'lifetime':
      return { title: 'Moonwake Pro', detail: 'Lifetime · never expires' };
    case 'subscribed':
      return { title: 'Moonwake Pro', detail: `Subscribed until ${formatEndDate(0)}` };
    case 'grace':
      return {
        title: 'Moonwake Pro',
        detail: `Go online by ${formatEndDate(GRACE_PERIOD_MS)} to confirm your renewal`,
      };
  }
}

import type { AdOutcome, AdsService } from '@/services/ads-service';

import { waitForDelay } from './delay';
import { TestBanner } from './test-banner';

export class FakeAds implements AdsService {
  readonly Banner = TestBanner;
  outcome: AdOutcome = 'loaded';
  delayMs = 0;
  readonly callCounts = { showBanner: 0, showAppOpen: 0 };
  /** App-open ads that loaded in time to be presented. The fake draws nothing for them. */
  presentedAppOpenCount = 0;

  async showBanner(): Promise<AdOutcome> {
    this.callCounts.showBanner += 1;
    await waitForDelay(this.delayMs);
    return this.outcome;
  }

  async showAppOpen(signal: AbortSignal): Promise<AdOutcome> {
    this.callCounts.showAppOpen += 1;
    await waitForDelay(this.delayMs);
    if (signal.aborted || this.outcome === 'failed') return 'failed';
    this.presentedAppOpenCount += 1;
    return 'loaded';
  }
}

import type { BillingStore } from '@riwaq/core';

export const STORE_LINKS: Record<BillingStore, { managementUrl: string; termsUrl: string }> = {
  app_store: {
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
  google_play: {
    managementUrl: 'https://play.google.com/store/account/subscriptions',
    termsUrl: 'https://play.google.com/about/play-terms/',
  },
};

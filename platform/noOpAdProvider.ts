import type { AdProvider } from '@/services/ports';

/** The app ships without an ad network, so no ad ever loads. */
export const noOpAdProvider: AdProvider = {
  showBanner: async () => false,
  loadInterstitial: async () => false,
  showInterstitial: async () => {},
};

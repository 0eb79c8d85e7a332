import { createStore } from 'zustand/vanilla';

import type { AdProvider } from '@/services/ports';

export type AdMode = 'success' | 'failure' | 'slow';

export const SLOW_AD_DELAY_MS = 3000;

export class FakeAdProvider implements AdProvider {
  mode: AdMode = 'failure';
  shouldThrowInRender = false;
  readonly interstitialStore = createStore(() => ({ isVisible: false }));

  showBanner(): Promise<boolean> {
    return this.loadAd();
  }

  loadInterstitial(): Promise<boolean> {
    return this.loadAd();
  }

  async showInterstitial(): Promise<void> {
    this.interstitialStore.setState({ isVisible: true });
  }

  closeInterstitial(): void {
    this.interstitialStore.setState({ isVisible: false });
  }

  private async loadAd(): Promise<boolean> {
    if (this.mode === 'failure') return false;
    if (this.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_AD_DELAY_MS));
    return true;
  }
}

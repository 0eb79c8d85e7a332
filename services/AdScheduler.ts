import type { ServiceContext } from './ServiceContext';

/** The only caller of the ad provider. It makes no call and shows no ad from Play until the session ends. */
export class AdScheduler {
  private isSoundsScreenFocused = false;
  /** A summary restored from an earlier process may have had its interstitial already, so it gets none. */
  private hasPlayedInThisProcess = false;
  /** The requests whose results still apply. The result of any other request is dropped. */
  private bannerRequest: Promise<boolean> | null = null;
  private interstitial: { isLoaded: boolean } | null = null;

  constructor(private readonly context: ServiceContext) {
    context.stores.playback.subscribe((current, previous) => {
      if (current.status === 'playing') this.hasPlayedInThisProcess = true;
      if (current.status !== previous.status) this.updateAds();
    });
    // The phone may have come online while the app was in the background.
    context.stores.app.subscribe((current, previous) => {
      if (current.isForeground && !previous.isForeground) this.refreshAds();
    });
  }

  setSoundsScreenFocused(isFocused: boolean): void {
    this.isSoundsScreenFocused = isFocused;
    this.updateAds();
  }

  /** Requests the banner again, if one is allowed now. */
  refreshAds(): void {
    this.bannerRequest = null;
    this.updateAds();
  }

  private updateAds(): void {
    this.updateInterstitial().catch(this.context.logError);
    this.updateBanner().catch(this.context.logError);
  }

  private async updateBanner(): Promise<void> {
    const { adProvider, stores, logError } = this.context;
    if (stores.playback.getState().status !== 'idle' || !this.isSoundsScreenFocused) {
      this.bannerRequest = null;
      stores.ads.setState({ isBannerVisible: false });
    } else if (!this.bannerRequest) {
      const request = adProvider.showBanner().catch((error) => {
        logError(error);
        return false;
      });
      this.bannerRequest = request;
      const isBannerVisible = await request;
      if (this.bannerRequest === request) stores.ads.setState({ isBannerVisible });
    }
  }

  /** Loads while the summary is visible, and shows what has loaded when it closes. */
  private async updateInterstitial(): Promise<void> {
    const { adProvider, stores } = this.context;
    if (stores.playback.getState().status !== 'stopped') {
      const isLoaded = this.interstitial?.isLoaded;
      this.interstitial = null;
      if (isLoaded) await adProvider.showInterstitial();
    } else if (!this.interstitial && this.hasPlayedInThisProcess && stores.app.getState().isForeground) {
      const interstitial = { isLoaded: false };
      this.interstitial = interstitial;
      interstitial.isLoaded = await adProvider.loadInterstitial();
    }
  }
}

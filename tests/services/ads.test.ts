import { type AdMode, SLOW_AD_DELAY_MS } from '@/dev/FakeAdProvider';

import { recordAdCalls } from '../support/recordAdCalls';
import { launchTestPhone, startTestPlayback } from '../support/TestPhone';
import { MINUTE_MS, SECOND_MS } from '../support/time';

async function startPlaybackWithAds(mode: AdMode, durationMs: number) {
  const phone = await startTestPlayback(['rain']);
  phone.adProvider.mode = mode;
  const adCalls = recordAdCalls(phone);
  await phone.advanceTime(durationMs);
  return { phone, listCalledMethods: () => adCalls.map(({ method }) => method) };
}

test('a discarded session has no interstitial', async () => {
  const { phone, listCalledMethods } = await startPlaybackWithAds('success', 4 * SECOND_MS);

  await phone.stopPlayback();

  expect(listCalledMethods()).toEqual([]);
});

test('the interstitial is not requested while the summary waits in the background', async () => {
  const { phone, listCalledMethods } = await startPlaybackWithAds('success', MINUTE_MS);
  await phone.setForeground(false);

  await phone.notificationPlatform.pressStop();

  expect(listCalledMethods()).toEqual([]);
});

test('after a Stop in the background, the interstitial follows the summary in the foreground', async () => {
  const { phone, listCalledMethods } = await startPlaybackWithAds('success', MINUTE_MS);
  await phone.setForeground(false);
  await phone.notificationPlatform.pressStop();

  await phone.setForeground(true);
  await phone.closeSummary();

  expect(listCalledMethods()).toEqual(['loadInterstitial', 'showInterstitial']);
});

test('a visible banner collapses when its refresh on foreground fails', async () => {
  const phone = await launchTestPhone();
  phone.adProvider.mode = 'success';
  await phone.runAction(({ adScheduler }) => adScheduler.setSoundsScreenFocused(true));
  await phone.setForeground(false);
  jest.spyOn(phone.adProvider, 'showBanner').mockRejectedValue(new Error('Network request failed'));

  await phone.setForeground(true);

  expect(phone.services.stores.ads.getState().isBannerVisible).toBe(false);
});

test('an interstitial that loads after the summary has closed is dropped', async () => {
  const { phone, listCalledMethods } = await startPlaybackWithAds('slow', MINUTE_MS);
  await phone.stopPlayback();

  await phone.closeSummary();
  await phone.advanceJavaScriptTimers(SLOW_AD_DELAY_MS);
  await phone.playSounds(['rain']);

  expect(listCalledMethods()).toEqual(['loadInterstitial']);
});

test('closing the summary twice shows one interstitial', async () => {
  const { phone, listCalledMethods } = await startPlaybackWithAds('success', MINUTE_MS);
  await phone.stopPlayback();

  await phone.closeSummary();
  await phone.closeSummary();

  expect(listCalledMethods()).toEqual(['loadInterstitial', 'showInterstitial']);
});

import { type AdMode, SLOW_AD_DELAY_MS } from '@/dev/FakeAdProvider';

import { recordAdCalls } from '../support/recordAdCalls';
import { startTestPlayback } from '../support/TestPhone';
import { MINUTE, SECOND } from '../support/time';

async function startPlaybackWithAds(mode: AdMode, durationMs: number) {
  const phone = await startTestPlayback(['rain']);
  phone.adProvider.mode = mode;
  const adCalls = recordAdCalls(phone);
  await phone.advanceTime(durationMs);
  return { phone, listCalledMethods: () => adCalls.map(({ method }) => method) };
}

test('a discarded session has no interstitial', async () => {
  const { phone, listCalledMethods } = await startPlaybackWithAds('success', 4 * SECOND);

  await phone.stopPlayback();

  expect(listCalledMethods()).toEqual([]);
});

test('the interstitial is not requested while the summary waits in the background', async () => {
  const { phone, listCalledMethods } = await startPlaybackWithAds('success', MINUTE);
  await phone.setForeground(false);

  await phone.notificationPlatform.pressStop();

  expect(listCalledMethods()).toEqual([]);
});

test('an interstitial that loads after the summary has closed is dropped', async () => {
  const { phone, listCalledMethods } = await startPlaybackWithAds('slow', MINUTE);
  await phone.stopPlayback();

  await phone.closeSummary();
  await phone.advanceJavaScriptTimers(SLOW_AD_DELAY_MS);
  await phone.playSounds(['rain']);

  expect(listCalledMethods()).toEqual(['loadInterstitial']);
});

test('closing the summary twice shows one interstitial', async () => {
  const { phone, listCalledMethods } = await startPlaybackWithAds('success', MINUTE);
  await phone.stopPlayback();

  await phone.closeSummary();
  await phone.closeSummary();

  expect(listCalledMethods()).toEqual(['loadInterstitial', 'showInterstitial']);
});

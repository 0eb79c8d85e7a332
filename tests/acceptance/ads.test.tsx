import { screen } from '@testing-library/react-native';

import { type AdMode, SLOW_AD_DELAY_MS } from '@/dev/FakeAdProvider';

import { expectTotals } from '../support/historyScreen';
import { recordAdCalls } from '../support/recordAdCalls';
import { renderApp } from '../support/renderApp';
import { MINUTE_MS } from '../support/time';
import { openTab, pressButton, toggleSwitch } from '../support/userActions';

const queryAds = () => screen.queryAllByTestId(/^ad-/, { includeHiddenElements: true });

describe.each<[AdMode, number]>([
  ['success', 1],
  ['failure', 0],
  ['slow', 1],
])('with ad mode %s', (mode, expectedInterstitialCount) => {
  test('4. No ads while playing: none is requested or shown in 10 minutes, across tabs', async () => {
    const phone = await renderApp(({ adProvider }) => (adProvider.mode = mode));
    await toggleSwitch('Rain');
    const adCalls = recordAdCalls(phone);
    await pressButton('Play');

    for (const tab of ['Sounds', 'History', 'Settings', 'History', 'Sounds']) {
      await openTab(tab);
      await phone.advanceJavaScriptTimers(SLOW_AD_DELAY_MS);
      await phone.advanceTime(2 * MINUTE_MS);
      expect(queryAds()).toHaveLength(0);
    }

    expect(phone.getStatus()).toBe('playing');
    expect(adCalls).toEqual([]);
  });

  test('8. Post-stop interstitial: at most one follows the summary, and it does not return', async () => {
    const phone = await renderApp(({ adProvider }) => (adProvider.mode = mode));
    await toggleSwitch('Rain');
    await pressButton('Play');
    await phone.advanceTime(MINUTE_MS);
    await pressButton('Stop');
    await phone.advanceJavaScriptTimers(SLOW_AD_DELAY_MS);
    expect(queryAds()).toHaveLength(0);

    await pressButton('Done');
    expect(screen.queryAllByTestId('ad-interstitial')).toHaveLength(expectedInterstitialCount);

    await phone.runAction(() => phone.adProvider.closeInterstitial());
    await phone.setForeground(false);
    await phone.setForeground(true);
    await phone.relaunchApp();
    await phone.advanceJavaScriptTimers(SLOW_AD_DELAY_MS);
    expect(screen.queryByTestId('ad-interstitial')).toBeNull();
  });
});

test('10. Offline: audio and records work, and the banner area is collapsed', async () => {
  const phone = await renderApp(({ adProvider }) => {
    jest.spyOn(adProvider, 'showBanner').mockRejectedValue(new Error('Network request failed'));
    jest.spyOn(adProvider, 'loadInterstitial').mockRejectedValue(new Error('Network request failed'));
  });
  await toggleSwitch('Rain');

  await pressButton('Play');
  await phone.advanceTime(MINUTE_MS);
  expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });
  await pressButton('Stop');
  expectTotals('summary', ['1 min', '1 min', '1 min']);
  await pressButton('Done');

  expect(queryAds()).toHaveLength(0);
  expect(screen.queryByRole('alert')).toBeNull();
});

import { screen } from '@testing-library/react-native';

import { AppIcon } from '@/components/ui/AppIcon';

import { renderApp, renderPlayingApp } from '../support/renderApp';
import { dragSlider, pressButton, toggleSwitch } from '../support/userActions';

async function setOverallVolume(volume: number) {
  await pressButton('Overall volume');
  await dragSlider('Overall volume', volume);
  await pressButton('Done');
}

test('the overall volume scales every sound and keeps their balance', async () => {
  const phone = await renderPlayingApp();
  await toggleSwitch('Brown');
  await dragSlider('Brown volume', 30);

  await setOverallVolume(50);

  expect(phone.getAudibleLevels()).toEqual({ rain: 0.35, brown: 0.15 });
});

test('the overall volume applies after a relaunch', async () => {
  const phone = await renderApp();
  await setOverallVolume(20);

  await phone.relaunchApp();
  await phone.playSounds(['rain']);

  expect(phone.getAudibleLevels()).toEqual({ rain: 0.14 });
});

test.each([
  [100, 'volume-up'],
  [60, 'volume-down'],
  [0, 'volume-off'],
])('at %i, the speaker button has the %s icon', async (volume, expectedIcon) => {
  await renderApp();

  await setOverallVolume(volume);

  expect(screen.getByRole('button', { name: 'Overall volume' }).findByType(AppIcon).props.name).toBe(
    expectedIcon,
  );
});

import { screen } from '@testing-library/react-native';

import { renderApp, renderPlayingApp } from '../support/renderApp';
import { MINUTE_MS, SECOND_MS } from '../support/time';
import {
  dragSlider,
  openTab,
  pressButton,
  pressLink,
  selectRadio,
  toggleSwitch,
} from '../support/userActions';

describe('the default timer', () => {
  async function setDefaultTimer(name: string) {
    await openTab('Settings');
    await selectRadio(name);
    await openTab('Sounds');
  }

  test('selects its chip while idle', async () => {
    await renderApp();

    await setDefaultTimer('30 minutes');

    expect(screen.getByRole('radio', { name: '30 minutes' })).toBeChecked();
  });

  test('leaves a running timer alone', async () => {
    await renderPlayingApp(15);

    await setDefaultTimer('90 minutes');

    expect(screen.getByRole('timer', { name: '15:00 left' })).toBeOnTheScreen();
  });

  test('is selected after a relaunch, whichever chip was used last', async () => {
    const phone = await renderApp();
    await setDefaultTimer('30 minutes');
    await selectRadio('90 minutes');

    await phone.relaunchApp();

    expect(screen.getByRole('radio', { name: '30 minutes' })).toBeChecked();
  });
});

test('the fade-out length is 4 sec by default', async () => {
  await renderApp();

  await openTab('Settings');

  expect(screen.getByRole('radio', { name: '4 sec' })).toBeChecked();
});

test('after a relaunch, a fade-out length of 1 min halves the level in 30 seconds', async () => {
  const phone = await renderApp();
  await openTab('Settings');
  await selectRadio('1 min');
  await phone.relaunchApp();

  await phone.playSounds(['rain'], 15);
  await phone.advanceTime(15 * MINUTE_MS + 30 * SECOND_MS);

  expect(phone.getAudibleLevels()).toEqual({ rain: 0.35 });
});

test('with "Restore last mix on launch" off, a launch shows every sound off at 70', async () => {
  const phone = await renderApp();
  await toggleSwitch('Rain');
  await dragSlider('Rain volume', 20);
  await openTab('Settings');
  await toggleSwitch('Restore last mix on launch');

  await phone.relaunchApp();

  expect(screen.getAllByRole('adjustable', { disabled: true, value: { now: 70 } })).toHaveLength(7);
});

test.each(['Your records stay on this device', '1.2.3'])('About shows "%s"', async (text) => {
  await renderApp();

  await openTab('Settings');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("a credit names the recording's author and license, and opens its source", async () => {
  const phone = await renderApp();
  await openTab('Settings');
  await pressButton('Sound credits');

  await pressLink(/Rain, By alex36917, edited by Porrumentzio\sCC BY 4.0/);

  expect(phone.device.openUrl).toHaveBeenCalledWith('https://freesound.org/people/alex36917/sounds/524605/');
});

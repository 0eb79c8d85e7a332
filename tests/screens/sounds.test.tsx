import { screen } from '@testing-library/react-native';

import { renderApp, renderPlayingApp } from '../support/renderApp';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../support/time';
import { dragSlider, openTab, pressButton, selectRadio, toggleSwitch } from '../support/userActions';

const SOUND_NAMES = ['White', 'Pink', 'Brown', 'Rain', 'Campfire', 'Waves', 'Wind'];

describe('at first launch', () => {
  test('the seven sounds are off, in catalogue order', async () => {
    await renderApp();

    const switches = screen.getAllByRole('switch', { checked: false });

    expect(switches.map(({ props }) => props.accessibilityLabel)).toEqual(SOUND_NAMES);
  });

  test('every slider is disabled at 70', async () => {
    await renderApp();

    expect(screen.getAllByRole('adjustable', { disabled: true, value: { now: 70 } })).toHaveLength(7);
  });

  test('the timer is continuous', async () => {
    await renderApp();

    expect(screen.getByRole('radio', { name: 'Continuous' })).toBeChecked();
  });
});

test('a relaunch restores the last mix', async () => {
  const phone = await renderPlayingApp();
  await dragSlider('Rain volume', 35);

  await phone.relaunchApp();

  expect(screen.getByRole('adjustable', { name: 'Rain volume', disabled: false })).toHaveAccessibilityValue({
    now: 35,
  });
});

test('a relaunch does not start playback', async () => {
  const phone = await renderPlayingApp();

  await phone.relaunchApp();

  expect(phone.getAudibleLevels()).toEqual({});
});

test('the player says that it is starting until a sound is decoded', async () => {
  await renderApp((phone) => phone.blockDecoding());
  await toggleSwitch('Rain');

  await pressButton('Play');

  expect(screen.getByText('Starting…')).toBeOnTheScreen();
});

test('the ring counts a timer down', async () => {
  const phone = await renderPlayingApp(60);

  await phone.advanceTime(17 * MINUTE_MS + 50 * SECOND_MS);

  expect(screen.getByRole('timer', { name: '42:10 left' })).toBeOnTheScreen();
});

test('the ring counts continuous play up, past 24 hours', async () => {
  const phone = await renderPlayingApp();

  await phone.advanceTime(25 * HOUR_MS + 5 * SECOND_MS);

  expect(screen.getByRole('timer', { name: '25:00:05 played' })).toBeOnTheScreen();
});

test('the ring is not redrawn in the background', async () => {
  const phone = await renderPlayingApp(60);
  await phone.setForeground(false);

  await phone.advanceTime(20 * MINUTE_MS);

  expect(screen.getByRole('timer', { name: '1:00:00 left' })).toBeOnTheScreen();
});

test('the ring is current again on foreground', async () => {
  const phone = await renderPlayingApp(60);
  await phone.setForeground(false);
  await phone.advanceTime(20 * MINUTE_MS);

  await phone.setForeground(true);

  expect(screen.getByRole('timer', { name: '40:00 left' })).toBeOnTheScreen();
});

test('reopening the app after its screens were unmounted shows the live session', async () => {
  const phone = await renderPlayingApp(30);
  screen.unmount();
  await phone.advanceTime(10 * MINUTE_MS);

  await phone.mountScreens();

  expect(screen.getByRole('timer', { name: '20:00 left' })).toBeOnTheScreen();
});

test('a toggle, a chip and Play each give a haptic', async () => {
  const phone = await renderApp();

  await toggleSwitch('Rain');
  await selectRadio('15 minutes');
  await pressButton('Play');

  expect(phone.device.playHaptic).toHaveBeenCalledTimes(3);
});

test('the end of the timer gives no haptic', async () => {
  const phone = await renderPlayingApp(15);

  await phone.advanceTime(HOUR_MS);

  expect(phone.device.playHaptic).not.toHaveBeenCalled();
});

describe('a sound that fails to load', () => {
  test('turns its tile off with a toast, while the others play on', async () => {
    const phone = await renderPlayingApp();
    phone.audioPlatform.failingSoundIds.add('wind');

    await toggleSwitch('Wind');

    expect(screen.getByRole('switch', { name: 'Wind' })).not.toBeChecked();
    expect(screen.getByRole('alert', { name: 'Wind couldn’t be loaded. Try again.' })).toBeOnTheScreen();
    expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });
  });

  test('has a toast that closes by itself', async () => {
    const phone = await renderApp(({ audioPlatform }) => audioPlatform.failingSoundIds.add('wind'));
    await toggleSwitch('Wind');

    await phone.advanceJavaScriptTimers(6 * SECOND_MS);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('when audio cannot start, the user is told and Play is offered again', async () => {
  await renderApp(({ audioPlatform }) => (audioPlatform.shouldFailToOpen = true));
  await toggleSwitch('Rain');

  await pressButton('Play');

  expect(screen.getByRole('alert', { name: /Sound couldn’t start/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
});

describe('when the notification permission is denied', () => {
  async function playWithDeniedPermission() {
    const phone = await renderApp(
      ({ notificationPlatform }) => (notificationPlatform.isPermissionGranted = false),
    );
    await phone.playSounds(['rain']);
    return phone;
  }

  test('the sound plays', async () => {
    const phone = await playWithDeniedPermission();

    expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });
  });

  test('the hint links to the system settings', async () => {
    const phone = await playWithDeniedPermission();

    await pressButton('Open settings');

    expect(phone.device.openSystemSettings).toHaveBeenCalled();
  });

  test('the hint does not return after a relaunch', async () => {
    const phone = await playWithDeniedPermission();
    await pressButton('Not now');

    await phone.relaunchApp();
    await pressButton('Play');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('a banner that has loaded', () => {
  const queryBanner = () => screen.queryByTestId('ad-banner', { includeHiddenElements: true });

  beforeEach(() => renderApp(({ adProvider }) => (adProvider.mode = 'success')));

  test('is shown on idle Sounds', () => {
    expect(queryBanner()).toBeOnTheScreen();
  });

  test.each(['History', 'Settings'])('is removed on %s', async (tab) => {
    await openTab(tab);

    expect(queryBanner()).toBeNull();
  });
});

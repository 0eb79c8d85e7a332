import { Platform } from 'react-native';

import { AndroidNotifications } from '@/platform/AndroidNotifications';
import { MediaControl } from '@/platform/MediaControl';

import { audioApiMock, emitAudioEvent, resetAudioApiMock } from '../support/native/audioApiMock';
import { notificationsMock, runNotificationTask, taskManagerMock } from '../support/native/expoMocks';

jest.mock('react-native-audio-api', () => jest.requireActual('../support/native/audioApiMock').audioApiMock);
jest.mock('expo-asset', () => ({ Asset: jest.requireActual('../support/native/expoMocks').assetMock }));
jest.mock('expo-notifications', () => jest.requireActual('../support/native/expoMocks').notificationsMock);
jest.mock('expo-task-manager', () => jest.requireActual('../support/native/expoMocks').taskManagerMock);

const { show, hide, enableControl } = audioApiMock.PlaybackNotificationManager;
const CONTENT = {
  text: 'Playing: Rain + Brown · 42:10 left',
  stopLabel: 'Stop',
  channelName: 'Now playing',
  durationSeconds: 3600,
  elapsedSeconds: 1070,
};

beforeEach(() => {
  jest.clearAllMocks();
  resetAudioApiMock();
});

describe.each([
  ['android', []],
  ['ios', ['play', 'nextTrack', 'previousTrack', 'skipForward', 'skipBackward', 'seekTo']],
] as const)('the media control on %s', (platform, disabledControls) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  test("shows the text and the timer's progress", async () => {
    await new MediaControl().showNotification(CONTENT);

    expect(show.mock.calls[0]).toMatchObject([
      { title: CONTENT.text, state: 'playing', speed: 1, duration: 3600, elapsedTime: 1070 },
    ]);
  });

  test('offers only Stop and Pause, in a second session too', async () => {
    const mediaControl = new MediaControl();
    await mediaControl.showNotification(CONTENT);
    await mediaControl.hideNotification();
    enableControl.mockClear();

    await mediaControl.showNotification(CONTENT);

    expect(enableControl.mock.calls).toEqual([
      ['stop', true],
      ['pause', true],
      ...disabledControls.map((name) => [name, false]),
    ]);
  });

  test('receives the artwork once, as a path', async () => {
    const mediaControl = new MediaControl();

    await mediaControl.showNotification(CONTENT);
    await mediaControl.showNotification(CONTENT);

    expect(show.mock.calls.flatMap(([{ artwork }]) => artwork ?? [])).toEqual([
      { uri: '/app data/image.png' },
    ]);
  });

  test('is not hidden before it is shown', async () => {
    await new MediaControl().hideNotification();

    expect(hide).not.toHaveBeenCalled();
  });

  test.each(['Stop', 'Pause', 'Dismissed'])('treats playbackNotification%s as Stop', async (suffix) => {
    const onStop = jest.fn();
    new MediaControl().addStopListener(onStop);

    await emitAudioEvent(`playbackNotification${suffix}`);

    expect(onStop).toHaveBeenCalledTimes(1);
  });
});

describe('the Android notification', () => {
  const onStop = jest.fn();
  let notifications: AndroidNotifications;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    notifications = new AndroidNotifications(new MediaControl());
    notifications.addStopListener(onStop);
  });

  async function postNotification() {
    await notifications.showNotification(CONTENT);
    return notificationsMock.scheduleNotificationAsync.mock.lastCall[0];
  }

  test('is ongoing and silent, on a low-importance channel', async () => {
    const { content, trigger } = await postNotification();

    expect(content).toMatchObject({ title: CONTENT.text, sticky: true, autoDismiss: false, sound: false });
    expect(notificationsMock.setNotificationChannelAsync.mock.calls).toMatchObject([
      [trigger.channelId, { importance: notificationsMock.AndroidImportance.LOW }],
    ]);
  });

  test('has a Stop action that does not open the app', async () => {
    const { content } = await postNotification();

    expect(notificationsMock.setNotificationCategoryAsync).toHaveBeenCalledWith(content.categoryIdentifier, [
      { identifier: 'stop', buttonTitle: 'Stop', options: { opensAppToForeground: false } },
    ]);
  });

  test('registers the task that it defined', async () => {
    await postNotification();

    expect(notificationsMock.registerTaskAsync).toHaveBeenCalledWith(
      taskManagerMock.defineTask.mock.lastCall[0],
    );
  });

  test('is listed while the app is in the foreground', async () => {
    const [{ handleNotification }] = notificationsMock.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowList: true, shouldPlaySound: false });
  });

  test('is removed together with the media control', async () => {
    const { identifier } = await postNotification();

    await notifications.hideNotification();

    expect(notificationsMock.dismissNotificationAsync).toHaveBeenCalledWith(identifier);
    expect(hide).toHaveBeenCalled();
  });

  test('is posted even when the media control fails', async () => {
    show.mockRejectedValueOnce(new Error('show failed'));

    await expect(notifications.showNotification(CONTENT)).rejects.toThrow('show failed');

    expect(notificationsMock.scheduleNotificationAsync).toHaveBeenCalled();
  });

  test('reports a denied permission', async () => {
    notificationsMock.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });

    expect(await notifications.requestPermission()).toBe(false);
  });

  test('delivers Stop through the response listener in the foreground', async () => {
    const [listener] = notificationsMock.addNotificationResponseReceivedListener.mock.lastCall;

    await listener({ actionIdentifier: 'stop' });

    expect(onStop).toHaveBeenCalledTimes(1);
  });

  test.each([
    [{ actionIdentifier: 'stop' }, 1],
    [{ actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' }, 0],
    [{ notification: null }, 0],
  ])('delivers the task payload %j as %i Stops', async (payload, expectedCount) => {
    await runNotificationTask(payload);

    expect(onStop).toHaveBeenCalledTimes(expectedCount);
  });
});

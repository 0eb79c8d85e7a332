import { createDeferred } from '../support/promises';
import { launchTestPhone, startTestPlayback } from '../support/TestPhone';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../support/time';

describe('the notification text', () => {
  test('appears at Play, before the first sound is decoded', async () => {
    const phone = await launchTestPhone();
    phone.blockDecoding();

    await phone.playSounds(['rain']);

    expect(phone.notificationPlatform.text).toBe('Starting…');
  });

  test('names the mix and the time left', async () => {
    const phone = await startTestPlayback(['brown', 'rain'], 60);

    await phone.advanceTime(17 * MINUTE_MS + 50 * SECOND_MS);

    expect(phone.notificationPlatform.text).toBe('Playing: Rain + Brown · 42:10 left');
  });

  test('follows a change of the mix', async () => {
    const phone = await startTestPlayback(['rain']);

    await phone.setSoundEnabled('brown', true);

    expect(phone.notificationPlatform.text).toBe('Playing: Rain + Brown · Continuous');
  });

  test('follows a change of the timer', async () => {
    const phone = await startTestPlayback(['rain']);
    await phone.advanceTime(1700);

    await phone.selectTimer(15);

    expect(phone.notificationPlatform.text).toBe('Playing: Rain · 15:00 left');
  });

  test('says when the sound is fading', async () => {
    const phone = await startTestPlayback(['rain'], 15);

    await phone.advanceTime(15 * MINUTE_MS);

    expect(phone.notificationPlatform.text).toBe('Playing: Rain · Fading out');
  });

  test.each([
    [15, 6],
    ['continuous', 1],
  ] as const)(
    'with the timer %s is updated %i times in the first minute',
    async (timerChoice, expectedCount) => {
      const phone = await startTestPlayback(['rain'], timerChoice);
      const showNotification = jest.spyOn(phone.notificationPlatform, 'showNotification');

      for (let tickCount = 0; tickCount < 60; tickCount += 1) await phone.advanceTime(SECOND_MS);

      expect(showNotification).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('the notification is removed', () => {
  test('when the timer ends', async () => {
    const phone = await startTestPlayback(['rain'], 15);

    await phone.advanceTime(HOUR_MS);

    expect(phone.notificationPlatform.text).toBeNull();
  });

  test('at the launch after a kill', async () => {
    const phone = await startTestPlayback(['rain']);

    await phone.relaunchApp();

    expect(phone.notificationPlatform.text).toBeNull();
  });

  test('on foreground while idle', async () => {
    const phone = await launchTestPhone();
    await phone.setForeground(false);
    phone.notificationPlatform.text = 'An update that arrived after its dismissal';

    await phone.setForeground(true);

    expect(phone.notificationPlatform.text).toBeNull();
  });
});

test('Stop in the notification ends the session with that end reason', async () => {
  const phone = await startTestPlayback(['rain']);
  await phone.advanceTime(MINUTE_MS);

  await phone.notificationPlatform.pressStop();

  expect(phone.listSessions()).toMatchObject([{ end_reason: 'notification', total_seconds: 60 }]);
});

test('a notification that cannot be shown does not stop the sound', async () => {
  const phone = await launchTestPhone();
  jest.spyOn(phone.notificationPlatform, 'showNotification').mockRejectedValue(new Error('show failed'));

  await phone.playSounds(['rain']);

  expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });
});

describe('the permission prompt', () => {
  test('does not delay the sound', async () => {
    const phone = await launchTestPhone();
    jest.spyOn(phone.notificationPlatform, 'requestPermission').mockReturnValue(new Promise(() => {}));

    await phone.playSounds(['rain']);

    expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });
  });

  test('is followed, when granted, by the notification that the system had dropped', async () => {
    const phone = await launchTestPhone();
    const answer = createDeferred();
    jest
      .spyOn(phone.notificationPlatform, 'requestPermission')
      .mockReturnValue(answer.promise.then(() => true));
    await phone.playSounds(['rain']);
    phone.notificationPlatform.text = null;

    await phone.runAction(answer.resolve);

    expect(phone.notificationPlatform.text).toBe('Playing: Rain · Continuous');
  });

  test('does not end the updates to the media control when it is denied', async () => {
    const phone = await launchTestPhone();
    phone.notificationPlatform.isPermissionGranted = false;
    await phone.playSounds(['rain'], 15);

    await phone.advanceTime(MINUTE_MS);

    expect(phone.notificationPlatform.text).toBe('Playing: Rain · 14:00 left');
  });

  test('appears at the first Play and at no later one', async () => {
    const phone = await launchTestPhone();
    const requestPermission = jest.spyOn(phone.notificationPlatform, 'requestPermission');

    await phone.playSounds(['rain']);
    await phone.relaunchApp();
    await phone.playSounds(['rain']);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

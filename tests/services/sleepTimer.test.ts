import { startTestPlayback, type TestPhone } from '../support/TestPhone';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../support/time';

function setFadeSeconds(phone: TestPhone, fadeSeconds: 60 | 300) {
  return phone.runAction(({ preferencesController }) =>
    preferencesController.setPreference('fadeSeconds', fadeSeconds),
  );
}

describe('with JavaScript timers frozen', () => {
  test('a 15-minute timer stops after 904 seconds', async () => {
    const phone = await startTestPlayback(['rain'], 15);

    await phone.advanceTime(HOUR_MS);

    expect(phone.audioContext.isClosed).toBe(true);
    expect(phone.listSessions()).toMatchObject([
      { end_reason: 'timer', timer_minutes: 15, total_seconds: 904 },
    ]);
  });

  test('the Play after a fade is at full level', async () => {
    const phone = await startTestPlayback(['rain'], 15);
    await phone.advanceTime(HOUR_MS);
    await phone.closeSummary();

    await phone.playSounds(['rain'], 15);

    expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });
  });
});

test.each([
  [900, { rain: 0.7 }],
  [903, { rain: 0.175 }],
  [904, {}],
])(
  'with no JavaScript running at all, the levels after %i seconds are %j',
  async (seconds, expectedLevels) => {
    const phone = await startTestPlayback(['rain'], 15);

    phone.clock.shiftTime(seconds * SECOND_MS);

    expect(phone.getAudibleLevels()).toEqual(expectedLevels);
  },
);

test('a 30-minute timer whose final tick arrives 8 hours late records 30 min 4 s', async () => {
  const phone = await startTestPlayback(['rain'], 30);
  await phone.advanceTime(29 * MINUTE_MS);

  phone.clock.shiftTime(8 * HOUR_MS);
  await phone.advanceTime(SECOND_MS);

  expect(phone.listSessions()).toMatchObject([{ end_reason: 'timer', total_seconds: 1804 }]);
});

test('the session stores the last timer choice', async () => {
  const phone = await startTestPlayback(['rain'], 15);

  await phone.selectTimer(90);

  expect(phone.listSessions()).toMatchObject([{ timer_minutes: 90 }]);
});

test('selecting the running timer again restarts its count', async () => {
  const phone = await startTestPlayback(['rain'], 15);
  await phone.advanceTime(10 * MINUTE_MS);

  await phone.selectTimer(15);
  await phone.advanceTime(HOUR_MS);

  expect(phone.listSessions()).toMatchObject([{ total_seconds: 25 * 60 + 4 }]);
});

test.each([30, 'continuous'] as const)(
  'selecting %s during the fade restores the level',
  async (timerChoice) => {
    const phone = await startTestPlayback(['rain'], 15);
    await phone.advanceTime(15 * MINUTE_MS + 2 * SECOND_MS);

    await phone.selectTimer(timerChoice);
    await phone.advanceTime(MINUTE_MS);

    expect(phone.getStatus()).toBe('playing');
    expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });
  },
);

test('a sound turned on during the fade plays under the fade', async () => {
  const phone = await startTestPlayback(['rain'], 15);
  await phone.advanceTime(15 * MINUTE_MS + 2 * SECOND_MS);

  await phone.setSoundEnabled('wind', true);

  expect(phone.getAudibleLevels()).toEqual({ rain: 0.35, wind: 0.35 });
});

test('the overall volume does not disturb a fade in progress', async () => {
  const phone = await startTestPlayback(['rain'], 15);
  await phone.advanceTime(15 * MINUTE_MS + SECOND_MS);

  await phone.runAction(({ preferencesController }) =>
    preferencesController.setPreference('overallVolume', 50),
  );
  await phone.advanceTime(SECOND_MS);

  expect(phone.getAudibleLevels()).toEqual({ rain: 0.175 });
});

test('a fade length chosen during play applies to the running timer', async () => {
  const phone = await startTestPlayback(['rain'], 15);
  await phone.advanceTime(5 * MINUTE_MS);

  await setFadeSeconds(phone, 300);
  await phone.advanceTime(HOUR_MS);

  expect(phone.listSessions()).toMatchObject([{ total_seconds: 20 * 60 }]);
});

test('a fade length chosen during the fade leaves that fade unchanged', async () => {
  const phone = await startTestPlayback(['rain'], 15);
  await phone.advanceTime(15 * MINUTE_MS + SECOND_MS);

  await setFadeSeconds(phone, 60);
  await phone.advanceTime(HOUR_MS);

  expect(phone.listSessions()).toMatchObject([{ total_seconds: 904 }]);
});

test('the sound still fades when the wall clock jumps forward after the last heartbeat', async () => {
  const phone = await startTestPlayback(['rain'], 15);
  await phone.advanceTime(14 * MINUTE_MS + 35 * SECOND_MS);

  phone.adjustWallClock(20 * SECOND_MS);
  await phone.advanceTime(7 * SECOND_MS);

  expect(phone.getAudibleLevels()).toEqual({ rain: 0.35 });
});

test.each([3 * SECOND_MS, -3 * SECOND_MS, -HOUR_MS])(
  'the fade follows a wall clock that moved %i ms against the audio clock',
  async (offsetMs) => {
    const phone = await startTestPlayback(['rain'], 15);
    await phone.advanceTime(5 * MINUTE_MS);

    phone.adjustWallClock(offsetMs);
    await phone.advanceTime(10 * MINUTE_MS - offsetMs + 2 * SECOND_MS);

    expect(phone.getAudibleLevels()).toEqual({ rain: 0.35 });
  },
);

import { startTestPlayback } from '../support/TestPhone';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../support/time';

test('discards a session shorter than 5 seconds, with its segments', async () => {
  const phone = await startTestPlayback(['rain']);

  await phone.advanceTime(4999);
  await phone.stopPlayback();

  expect([...phone.listSessions(), ...phone.listSegments()]).toEqual([]);
});

test.each([
  [30, 30],
  [59, 30],
  [60, 60],
])('after %i seconds of play, the log counts %i', async (playedSeconds, expectedSeconds) => {
  const phone = await startTestPlayback(['rain']);

  await phone.advanceTime(playedSeconds * SECOND_MS);

  expect(await phone.services.readHistory()).toMatchObject({
    todaySeconds: expectedSeconds,
    allTimeSeconds: expectedSeconds,
    soundTotals: [{ soundId: 'rain', seconds: expectedSeconds }],
  });
});

test('layered sounds each earn the full overlapping time, from most to least', async () => {
  const phone = await startTestPlayback(['wind', 'brown']);
  await phone.advanceTime(MINUTE_MS);
  await phone.setSoundEnabled('brown', false);
  await phone.advanceTime(MINUTE_MS);
  await phone.setSoundEnabled('brown', true);
  await phone.advanceTime(MINUTE_MS);
  await phone.stopPlayback();

  const { soundTotals } = await phone.services.readHistory();

  expect(soundTotals).toEqual([
    { soundId: 'wind', seconds: 180 },
    { soundId: 'brown', seconds: 120 },
  ]);
});

test('a session that crosses midnight counts in both days', async () => {
  const phone = await startTestPlayback(['rain']);
  await phone.advanceTime(15 * HOUR_MS);
  await phone.stopPlayback();

  const { days } = await phone.services.readHistory();

  expect(days.map(({ seconds }) => seconds / 3600)).toEqual([0, 0, 0, 0, 0, 14, 1]);
});

describe('a 10-hour locked session with JavaScript timers frozen', () => {
  test('stores a heartbeat every 30 seconds', async () => {
    const phone = await startTestPlayback(['rain', 'brown']);
    await phone.setForeground(false);

    for (let seconds = 30; seconds <= 10 * 3600; seconds += 30) {
      await phone.advanceTime(30 * SECOND_MS);
      expect(phone.listSessions()[0].total_seconds).toBe(seconds);
    }
  });

  test('has an exact record', async () => {
    const phone = await startTestPlayback(['rain', 'brown']);
    await phone.setForeground(false);

    await phone.advanceTime(10 * HOUR_MS + 7 * SECOND_MS);
    await phone.notificationPlatform.pressStop();

    const times = { started_at: '2027-01-05T10:00:00.000Z', ended_at: '2027-01-05T20:00:07.000Z' };
    expect(phone.listSessions()).toMatchObject([{ ...times, total_seconds: 36_007, timer_minutes: null }]);
    expect(phone.listSegments()).toMatchObject(Array(2).fill({ ...times, seconds: 36_007 }));
  });
});

describe('the launch after a kill', () => {
  test('closes the session and its segments at the last heartbeat, with no summary', async () => {
    const phone = await startTestPlayback(['rain']);
    await phone.advanceTime(100 * SECOND_MS);

    await phone.relaunchApp();

    const ended_at = '2027-01-05T10:01:30.000Z';
    expect(phone.listSessions()).toMatchObject([{ ended_at, end_reason: 'interrupted', total_seconds: 90 }]);
    expect(phone.listSegments()).toMatchObject([{ ended_at, seconds: 90 }]);
    expect(phone.getStatus()).toBe('idle');
  });

  test('discards a session whose last heartbeat is under 5 seconds', async () => {
    const phone = await startTestPlayback(['rain']);
    await phone.advanceTime(20 * SECOND_MS);

    await phone.relaunchApp();

    expect([...phone.listSessions(), ...phone.listSegments()]).toEqual([]);
  });
});

describe('Clear history', () => {
  test('leaves no timestamp in the database file', async () => {
    const phone = await startTestPlayback(['rain'], 15);
    await phone.advanceTime(HOUR_MS);
    await phone.closeSummary();

    await phone.services.sessionRecorder.clearHistory();

    expect(Buffer.from(phone.database.sqlite.export()).includes('2027-01-05')).toBe(false);
  });

  test('keeps the preferences', async () => {
    const phone = await startTestPlayback(['rain']);
    await phone.stopPlayback();
    const storedItems = new Map(phone.storage.items);

    await phone.services.sessionRecorder.clearHistory();

    expect(phone.storage.items).toEqual(storedItems);
  });

  test('is refused during play', async () => {
    const phone = await startTestPlayback(['rain']);

    await expect(phone.services.sessionRecorder.clearHistory()).rejects.toThrow('received "playing"');
  });

  test('also removes a session that could not be saved yet', async () => {
    const phone = await startTestPlayback(['rain'], 15);
    phone.databaseFaults.mode = 'failure';
    await phone.advanceTime(HOUR_MS);
    await phone.closeSummary();
    phone.databaseFaults.mode = 'success';

    await phone.services.sessionRecorder.clearHistory();
    await phone.services.sessionRecorder.flushWrites();

    expect(phone.listSessions()).toEqual([]);
  });
});

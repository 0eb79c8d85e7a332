import { expectConsistentLog } from '../support/expectConsistentLog';
import { MemoryDatabase } from '../support/MemoryDatabase';
import { createTestPhone, startTestPlayback, type TestPhone } from '../support/TestPhone';
import { HOUR_MS, MINUTE_MS } from '../support/time';

/** Covers every kind of write: migration, heartbeat, segments, end, recovery, discard and clear. */
async function runEveryWrite(phone: TestPhone) {
  const steps = [
    () => phone.playSounds(['rain'], 15),
    () => phone.advanceTime(HOUR_MS),
    () => phone.closeSummary(),
    () => phone.services.sessionRecorder.clearHistory().catch(phone.logError),
    () => phone.playSounds(['rain']),
    () => phone.stopPlayback(),
    () => phone.playSounds(['rain', 'wind']),
    () => phone.advanceTime(MINUTE_MS),
    () => phone.setSoundEnabled('wind', false),
    () => phone.advanceTime(MINUTE_MS),
    () => phone.relaunchApp(),
    () => phone.playSounds(['rain']),
    () => phone.advanceTime(MINUTE_MS),
    () => phone.stopPlayback(),
    () => phone.closeSummary(),
  ];
  await phone.launchApp();
  for (const runStep of steps) {
    await runStep();
    expectConsistentLog(phone);
  }
}

/** Makes the write at `failingIndex` throw; BEGIN and COMMIT count as writes. */
function failWriteAtIndex({ database }: TestPhone, failingIndex: number) {
  let writeCount = 0;
  for (const method of ['execAsync', 'runAsync'] as const) {
    const callOriginal = database[method].bind(database);
    database[method] = async (sql: string, params: any = []) => {
      if (writeCount++ === failingIndex) throw new Error('database or disk is full');
      return callOriginal(sql, params);
    };
  }
  return { getWriteCount: () => writeCount };
}

test('failing each write in turn leaves a database that opens and has consistent totals', async () => {
  const countingPhone = await createTestPhone();
  const { getWriteCount } = failWriteAtIndex(countingPhone, -1);
  await runEveryWrite(countingPhone);
  expect(getWriteCount()).toBeGreaterThan(50);

  for (let failingIndex = 0; failingIndex < getWriteCount(); failingIndex += 1) {
    const phone = await createTestPhone();
    failWriteAtIndex(phone, failingIndex);
    await runEveryWrite(phone);

    await phone.relaunchApp();
    const { todaySeconds, allTimeSeconds, soundTotals, recentSessions } = await phone.services.readHistory();
    expect(recentSessions[0]).toMatchObject({ totalSeconds: 60, endReason: 'user' });
    expect(todaySeconds).toBe(allTimeSeconds);
    expect(soundTotals).toContainEqual({ soundId: 'rain', seconds: allTimeSeconds });
  }
});

describe.each(['failure', 'unresponsive'] as const)('with the database mode %s', (mode) => {
  test('the sound plays on', async () => {
    const phone = await startTestPlayback(['rain']);

    phone.databaseFaults.mode = mode;
    await phone.advanceTime(HOUR_MS);

    expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });
  });

  test('Stop and the next Play work', async () => {
    const phone = await startTestPlayback(['rain']);
    phone.databaseFaults.mode = mode;
    await phone.advanceTime(MINUTE_MS);

    await phone.stopPlayback();
    expect(phone.getAudibleLevels()).toEqual({});

    await phone.closeSummary();
    await phone.playSounds(['rain']);
    expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });
  });
});

test('repeated write failures in one session are reported once', async () => {
  const phone = await startTestPlayback(['rain']);
  phone.databaseFaults.mode = 'failure';

  await phone.advanceTime(MINUTE_MS);
  await phone.advanceTime(MINUTE_MS);

  expect(phone.getToast()).toEqual({ messageKey: 'recordSaveFailed' });
  expect(phone.logError).toHaveBeenCalledTimes(1);
});

test('a session that could not be saved is saved with the next one', async () => {
  const phone = await startTestPlayback(['rain'], 15);
  phone.databaseFaults.mode = 'failure';
  await phone.advanceTime(HOUR_MS);
  await phone.closeSummary();

  phone.databaseFaults.mode = 'success';
  await phone.playSounds(['rain']);

  expect(phone.listSessions()).toMatchObject([
    { end_reason: 'timer', total_seconds: 904 },
    { ended_at: null },
  ]);
});

test('an unreadable database file is reported and does not stop the sound', async () => {
  const phone = await createTestPhone(await MemoryDatabase.open(new Uint8Array(4096).fill(7)));
  await phone.launchApp();

  await phone.playSounds(['rain']);

  expect(phone.getToast()).toEqual({ messageKey: 'recordSaveFailed' });
  expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });
});

test('a database from a later version is not opened', async () => {
  const phone = await createTestPhone();
  await phone.database.execAsync('PRAGMA user_version = 99');

  await phone.launchApp();

  await expect(phone.services.readHistory()).rejects.toThrow('received 99');
});

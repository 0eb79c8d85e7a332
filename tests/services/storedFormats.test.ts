import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MemoryDatabase } from '../support/MemoryDatabase';
import { createTestPhone, type TestPhone } from '../support/TestPhone';

// Each fixture directory holds what a released version stored. Add directories; never edit one.
async function launchFromFixture(directoryName: string) {
  const readFixture = (fileName: string) =>
    readFileSync(path.join(__dirname, '../fixtures', directoryName, fileName));
  const phone = await createTestPhone(await MemoryDatabase.open(readFixture('listening-log.db')));
  const items: Record<string, string> = JSON.parse(readFixture('async-storage.json').toString());
  for (const [key, value] of Object.entries(items)) phone.storage.items.set(key, value);
  await phone.launchApp();
  return phone;
}

describe('data stored in format version 1', () => {
  let phone: TestPhone;

  beforeAll(async () => {
    phone = await launchFromFixture('v1');
  });

  test('opens with every session and total', async () => {
    expect(await phone.services.readHistory()).toMatchObject({
      todaySeconds: 1774,
      allTimeSeconds: 2374,
      soundTotals: [
        { soundId: 'rain', seconds: 2374 },
        { soundId: 'brown', seconds: 1924 },
        { soundId: 'wind', seconds: 390 },
      ],
      recentSessions: [
        { totalSeconds: 90, endReason: 'interrupted' },
        { totalSeconds: 300, endReason: 'notification' },
        { totalSeconds: 180, endReason: 'user' },
        { totalSeconds: 1804, endReason: 'timer', startedAt: Date.parse('2027-01-04T23:50Z') },
      ],
    });
  });

  test('opens with every preference', () => {
    expect(phone.services.stores.preferences.getState()).toEqual({
      defaultTimer: 60,
      fadeSeconds: 300,
      overallVolume: 85,
      restoreLastMix: false,
      hasAnsweredPermissionPrompt: true,
      lastMix: expect.arrayContaining([
        { soundId: 'rain', enabled: true, volume: 80 },
        { soundId: 'wind', enabled: true, volume: 25 },
      ]),
    });
  });

  test('opens with its saved, renamed and deleted mixes', () => {
    expect(phone.services.stores.savedMixes.getState().mixes).toMatchObject([
      {
        name: '비 오는 밤 🌧️',
        sounds: [
          { soundId: 'rain', volume: 80 },
          { soundId: 'wind', volume: 25 },
        ],
      },
      { name: 'Beach fire' },
      { name: 'Soft downpour' },
      { name: 'Siesta', sounds: [{ soundId: 'white', volume: 40 }] },
    ]);
  });
});

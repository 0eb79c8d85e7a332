import { notificationsMock, runNotificationTask } from '../support/native/expoMocks';
import { loadProductionEntry } from '../support/native/loadProductionEntry';
import { flushPromises } from '../support/promises';
import { startTestPlayback } from '../support/TestPhone';
import { HOUR_MS, SECOND_MS, START_TIME } from '../support/time';

describe('a Stop tapped 8 hours after the Android process died, with no React tree', () => {
  /** Android may end the process as soon as the task resolves. */
  let sessionsAtTaskEnd: object[];

  beforeAll(async () => {
    const phone = await startTestPlayback(['rain']);
    await phone.advanceTime(190 * SECOND_MS);
    await phone.killApp();
    jest.setSystemTime(START_TIME + 8 * HOUR_MS);
    // Like a native call, each statement takes a turn of the event loop.
    const execAsync = phone.database.execAsync.bind(phone.database);
    phone.database.execAsync = (sql) => flushPromises().then(() => execAsync(sql));

    loadProductionEntry('android', phone.database);
    await runNotificationTask({ actionIdentifier: 'stop' });
    sessionsAtTaskEnd = phone.listSessions();
  });

  test('closes the session at its last heartbeat', () => {
    expect(sessionsAtTaskEnd).toMatchObject([
      { ended_at: '2027-01-05T10:03:00.000Z', end_reason: 'interrupted' },
    ]);
  });

  test('dismisses the notification', () => {
    expect(notificationsMock.dismissNotificationAsync).toHaveBeenCalled();
  });
});

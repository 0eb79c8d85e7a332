import { notificationsMock, runNotificationTask } from '../support/native/expoMocks';
import { loadProductionEntry } from '../support/native/loadProductionEntry';
import { startTestPlayback, type TestPhone } from '../support/TestPhone';
import { HOUR, SECOND, START_TIME } from '../support/time';

describe('a Stop tapped 8 hours after the Android process died, with no React tree', () => {
  let phone: TestPhone;

  beforeAll(async () => {
    phone = await startTestPlayback(['rain']);
    await phone.advanceTime(190 * SECOND);
    await phone.killApp();
    jest.setSystemTime(START_TIME + 8 * HOUR);

    loadProductionEntry('android', phone.database);
    await runNotificationTask({ actionIdentifier: 'stop' });
  });

  test('closes the session at its last heartbeat', () => {
    expect(phone.listSessions()).toMatchObject([
      { ended_at: '2027-01-05T10:03:00.000Z', end_reason: 'interrupted' },
    ]);
  });

  test('dismisses the notification', () => {
    expect(notificationsMock.dismissNotificationAsync).toHaveBeenCalled();
  });
});

import { screen } from '@testing-library/react-native';

import { expectTotals } from '../support/historyScreen';
import { type RenderedPhone, renderPlayingApp } from '../support/renderApp';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../support/time';
import { pressBack, pressButton, swipeSheetDown } from '../support/userActions';

async function renderSummary() {
  const phone = await renderPlayingApp(15);
  await phone.advanceTime(HOUR_MS);
  return phone;
}

test.each<[string, (phone: RenderedPhone) => Promise<void>]>([
  ['10:00 AM – 10:10 AM · Stopped', () => pressButton('Stop')],
  ['10:00 AM – 10:15 AM · Timer finished', (phone) => phone.advanceTime(HOUR_MS)],
  [
    '10:00 AM – 10:10 AM · Stopped from notification',
    (phone) => phone.runAction(() => phone.notificationPlatform.pressStop()),
  ],
  [
    '10:00 AM – 10:10 AM · Interrupted',
    (phone) => phone.runAction(() => phone.audioPlatform.emitInterruption()),
  ],
])('the summary shows "%s"', async (expectedText, endSession) => {
  const phone = await renderPlayingApp(15);
  await phone.advanceTime(10 * MINUTE_MS);

  await endSession(phone);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the totals include this session and the earlier ones', async () => {
  const phone = await renderSummary();
  await pressButton('Done');

  await pressButton('Play');
  await phone.advanceTime(5 * MINUTE_MS);
  await pressButton('Stop');

  expectTotals('summary', ['20 min', '20 min', '20 min']);
});

test.each([
  ['Done', () => pressButton('Done')],
  ['Back', pressBack],
  ['a swipe', () => swipeSheetDown(300)],
  ['a tap on the scrim', () => pressButton('Close')],
])('%s closes the summary and returns to idle Sounds', async (_name, closeSummary) => {
  const phone = await renderSummary();

  await closeSummary();

  expect(phone.getPathname()).toBe('/');
  expect(phone.getStatus()).toBe('idle');
});

test('a short swipe leaves the summary open', async () => {
  const phone = await renderSummary();

  await swipeSheetDown(40);

  expect(phone.getPathname()).toBe('/summary');
});

test.each([
  [['History']],
  [['Overall volume']],
  [['Settings', 'Sound credits']],
  [['Mixes', 'Save current mix']],
])(
  'a timer that ends on the screen reached by %j opens the summary, and Done returns to Sounds',
  async (buttonNames) => {
    const phone = await renderPlayingApp(15);
    for (const name of buttonNames) await pressButton(name);

    await phone.advanceTime(HOUR_MS);
    expect(phone.getPathname()).toBe('/summary');

    await pressButton('Done');
    expect(phone.getPathname()).toBe('/');
  },
);

test('a session under 5 seconds has no summary', async () => {
  const phone = await renderPlayingApp();
  await phone.advanceTime(4 * SECOND_MS);

  await pressButton('Stop');

  expect(phone.getPathname()).toBe('/');
});

test('a summary that was never seen appears after the process has ended overnight', async () => {
  const phone = await renderPlayingApp(30);
  await phone.setForeground(false);
  await phone.advanceTime(8 * HOUR_MS);

  await phone.relaunchApp();

  expect(screen.getByTestId('summary-sound-rain')).toHaveTextContent('30 min');
});

test('a closed summary does not return after a relaunch', async () => {
  const phone = await renderSummary();
  await pressButton('Done');

  await phone.relaunchApp();

  expect(phone.getPathname()).toBe('/');
});

describe('when the record cannot be saved', () => {
  async function renderUnsavedSummary() {
    const phone = await renderPlayingApp(15);
    phone.databaseFaults.mode = 'failure';
    await phone.advanceTime(HOUR_MS);
    return phone;
  }

  test('the summary still shows the session, and says that it is not saved', async () => {
    await renderUnsavedSummary();

    expect(screen.getByTestId('summary-session')).toHaveTextContent('15 min');
    expect(screen.getByText(/This session isn’t saved yet/)).toBeOnTheScreen();
  });

  test('Retry saves it', async () => {
    const phone = await renderUnsavedSummary();
    phone.databaseFaults.mode = 'success';

    await pressButton('Retry');

    expectTotals('summary', ['15 min', '15 min', '15 min']);
  });
});

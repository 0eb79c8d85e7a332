import { screen } from '@testing-library/react-native';

import { EMPTY_HISTORY_MESSAGE, expectTotals, getChartLabels } from '../support/historyScreen';
import { renderApp } from '../support/renderApp';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../support/time';
import { openTab, pressButton, recordSession, toggleSwitch } from '../support/userActions';

test('1. Empty start: History shows the empty message, zero totals and 7 zero days', async () => {
  await renderApp();

  await openTab('History');

  expect(screen.getByText(EMPTY_HISTORY_MESSAGE)).toBeOnTheScreen();
  expectTotals('history', ['0 min', '0 min', '0 min']);
  expect(getChartLabels()).toEqual(Array(7).fill(expect.stringMatching(/, 0 minutes$/)));
});

test('7. Per-sound time: 3 minutes of Waves with Wind in the last one', async () => {
  const phone = await renderApp();
  await toggleSwitch('Waves');
  await pressButton('Play');
  await phone.advanceTime(2 * MINUTE_MS);
  await toggleSwitch('Wind');
  await phone.advanceTime(MINUTE_MS);

  await pressButton('Stop');

  expect(screen.getByTestId('summary-sound-waves')).toHaveTextContent('3 min');
  expect(screen.getByTestId('summary-sound-wind')).toHaveTextContent('1 min');
  expect(screen.getByTestId('summary-session')).toHaveTextContent('3 min');
});

test('9. Totals roll-up: 10 minutes on Monday and 20 on Tuesday', async () => {
  const phone = await renderApp(({ clock }) => clock.shiftTime(-DAY_MS));
  await toggleSwitch('Rain');
  await recordSession(phone, 10 * MINUTE_MS);
  await phone.advanceTime(DAY_MS);
  await recordSession(phone, 20 * MINUTE_MS);

  await openTab('History');

  expectTotals('history', ['20 min', '30 min', '30 min']);
  expect(getChartLabels()).toEqual([
    'Wednesday, 0 minutes',
    'Thursday, 0 minutes',
    'Friday, 0 minutes',
    'Saturday, 0 minutes',
    'Sunday, 0 minutes',
    'Monday, 10 minutes',
    'Today, 20 minutes',
  ]);
});

test('11. Kill recovery: a session killed after 3 minutes is in History, marked interrupted', async () => {
  const phone = await renderApp();
  await toggleSwitch('Rain');
  await pressButton('Play');
  await phone.advanceTime(3 * MINUTE_MS + 10 * SECOND_MS);

  await phone.killApp();
  phone.clock.shiftTime(HOUR_MS);
  await phone.launchApp();
  await openTab('History');

  expectTotals('history', ['3 min', '3 min', '3 min']);
  expect(screen.getByTestId('recent-session')).toHaveTextContent(/Interrupted/);
});

test('12. Clear: confirming Clear history returns every total to 0 and shows the empty state', async () => {
  const phone = await renderApp();
  await toggleSwitch('Rain');
  await recordSession(phone, 10 * MINUTE_MS);
  await openTab('History');

  await pressButton('Clear history');
  await pressButton('Clear history');

  expectTotals('history', ['0 min', '0 min', '0 min']);
  expect(screen.getByText(EMPTY_HISTORY_MESSAGE)).toBeOnTheScreen();
});

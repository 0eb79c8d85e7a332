import { screen } from '@testing-library/react-native';

import { expectTotals } from '../support/historyScreen';
import { renderApp, renderPlayingApp } from '../support/renderApp';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../support/time';
import { openTab, pressBack, pressButton, recordSession, toggleSwitch } from '../support/userActions';

/** Renders Sounds after one 10-minute session of Rain. */
async function renderAfterSession() {
  const phone = await renderApp();
  await toggleSwitch('Rain');
  await recordSession(phone, 10 * MINUTE_MS);
  return phone;
}

test('recent sessions are listed newest first, with their mix, length, start and end reason', async () => {
  const phone = await renderAfterSession();
  await phone.advanceTime(DAY_MS);
  await toggleSwitch('Brown');
  await recordSession(phone, 42 * SECOND_MS);

  await openTab('History');

  const [newer, older] = screen.getAllByTestId('recent-session');
  expect(newer).toHaveTextContent(/Rain \+ Brown42 secToday, 10:10 AM · Stopped$/);
  expect(older).toHaveTextContent(/Rain10 minTue, 10:00 AM · Stopped$/);
});

test('an open session counts up to each new heartbeat', async () => {
  const phone = await renderPlayingApp();
  await openTab('History');

  await phone.advanceTime(2 * MINUTE_MS);

  expectTotals('history', ['2 min', '2 min', '2 min']);
});

test('a stopped session whose final write failed is not listed as playing', async () => {
  const phone = await renderPlayingApp();
  await phone.advanceTime(MINUTE_MS);
  jest.spyOn(phone.database, 'runAsync').mockRejectedValue(new Error('database or disk is full'));
  await pressButton('Stop');
  await pressButton('Done');

  await openTab('History');

  expect(screen.getByTestId('recent-session')).toHaveTextContent(/Interrupted/);
});

test('returning to the foreground on the next day resets Today', async () => {
  const phone = await renderAfterSession();
  await openTab('History');
  await phone.setForeground(false);

  await phone.advanceTime(DAY_MS);
  await phone.setForeground(true);

  expectTotals('history', ['0 min', '10 min', '10 min']);
});

test.each(['History', 'Settings'])('during play, %s has a Stop button', async (tab) => {
  const phone = await renderPlayingApp();
  await openTab(tab);

  await pressButton('Stop');

  expect(phone.getAudibleLevels()).toEqual({});
});

describe('Clear history', () => {
  test('is disabled during play, and says why', async () => {
    await renderPlayingApp();

    await openTab('History');

    expect(screen.getByRole('button', { name: 'Clear history', disabled: true })).toHaveTextContent(
      /Stop playback first/,
    );
  });

  test('states how much it will delete', async () => {
    await renderAfterSession();
    await openTab('History');

    await pressButton('Clear history');

    expect(screen.getByText(/This deletes all 10 min of listening records/)).toBeOnTheScreen();
  });

  test.each([
    ['Keep it', () => pressButton('Keep it')],
    ['Back', pressBack],
  ])('deletes nothing after %s', async (_name, cancelDialog) => {
    await renderAfterSession();
    await openTab('History');
    await pressButton('Clear history');

    await cancelDialog();

    expectTotals('history', ['10 min', '10 min', '10 min']);
  });

  test('reports a failure in its dialog', async () => {
    const phone = await renderAfterSession();
    await openTab('History');
    await pressButton('Clear history');
    phone.databaseFaults.mode = 'failure';

    await pressButton('Clear history');

    expect(screen.getByRole('alert', { name: /couldn’t be cleared/ })).toBeOnTheScreen();
  });
});

test('after a failed read, Retry shows the history', async () => {
  const phone = await renderAfterSession();
  phone.databaseFaults.mode = 'failure';
  await openTab('History');

  phone.databaseFaults.mode = 'success';
  await pressButton('Retry');

  expectTotals('history', ['10 min', '10 min', '10 min']);
});

test('a database that does not answer shows the loading state, then the error after 10 seconds', async () => {
  const phone = await renderApp(({ databaseFaults }) => (databaseFaults.mode = 'unresponsive'));

  await openTab('History');
  expect(screen.getByRole('progressbar', { name: 'Loading your history' })).toBeOnTheScreen();

  await phone.advanceJavaScriptTimers(10 * SECOND_MS);
  expect(screen.getByText('Your history couldn’t be opened')).toBeOnTheScreen();
});

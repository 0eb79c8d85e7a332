import { act, render, screen } from '@testing-library/react-native';

import { MemoryDatabase } from '../support/MemoryDatabase';
import { audioContexts, emitAudioEvent, emitLoopEnded } from '../support/native/audioApiMock';
import { emitAppState, loadProductionEntry } from '../support/native/loadProductionEntry';
import { MINUTE_MS, START_TIME } from '../support/time';
import { pressButton, toggleSwitch, waitForUpdates } from '../support/userActions';

test('on iOS, the production entry plays, stops from the lock screen and shows the summary', async () => {
  jest.useFakeTimers({ now: START_TIME });
  const App = loadProductionEntry('ios', await MemoryDatabase.open());
  render(<App />);
  await waitForUpdates();

  await toggleSwitch('Rain');
  await pressButton('Play');
  expect(audioContexts[0].getAudibleLevels()).toEqual({ rain: 0.7 });

  await act(async () => {
    emitAppState('background');
    jest.setSystemTime(START_TIME + 2 * MINUTE_MS);
    emitLoopEnded();
    await emitAudioEvent('playbackNotificationStop');
  });
  expect(audioContexts[0].isClosed).toBe(true);

  act(() => emitAppState('active'));
  await waitForUpdates();
  expect(screen.getByTestId('summary-all-time')).toHaveTextContent('2 min');
});

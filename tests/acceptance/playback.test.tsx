import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { MINUTE_MS, SECOND_MS } from '../support/time';
import { dragSlider, pressButton, selectRadio, toggleSwitch } from '../support/userActions';

test('2. Play guard: Play is disabled while no sound is on', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
});

test('3. Layered play: Rain and Brown are both audible, and the Rain slider changes only Rain', async () => {
  const phone = await renderApp();
  await toggleSwitch('Rain');
  await dragSlider('Rain volume', 80);
  await toggleSwitch('Brown');
  await dragSlider('Brown volume', 30);

  await pressButton('Play');
  expect(phone.getAudibleLevels()).toEqual({ rain: 0.8, brown: 0.3 });

  await dragSlider('Rain volume', 45);
  expect(phone.getAudibleLevels()).toEqual({ rain: 0.45, brown: 0.3 });
});

test('5. Timer fade: at 15:00 the volume ramps down over 4 seconds, then the summary shows 15 min', async () => {
  const phone = await renderApp();
  await toggleSwitch('Rain');
  await selectRadio('15 minutes');
  await pressButton('Play');

  await phone.advanceTime(15 * MINUTE_MS);
  expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });
  await phone.advanceTime(2 * SECOND_MS);
  expect(phone.getAudibleLevels()).toEqual({ rain: 0.35 });
  await phone.advanceTime(2 * SECOND_MS);

  expect(phone.getAudibleLevels()).toEqual({});
  expect(screen.getByTestId('summary-session')).toHaveTextContent('15 min');
});

test('6. Background: sound continues while locked, lock-screen Stop ends it, and unlocking shows the summary', async () => {
  const phone = await renderApp();
  await toggleSwitch('Rain');
  await pressButton('Play');

  await phone.setForeground(false);
  await phone.advanceTime(2 * MINUTE_MS);
  expect(phone.getAudibleLevels()).toEqual({ rain: 0.7 });

  await phone.runAction(() => phone.notificationPlatform.pressStop());
  expect(phone.getAudibleLevels()).toEqual({});
  expect(screen.queryByTestId('summary-session')).toBeNull();

  await phone.setForeground(true);
  expect(screen.getByTestId('summary-session')).toHaveTextContent('2 min');
});
